import type { Instruction } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppButton, AppText, Icon, SectionCard } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { InstructionRow } from '../../routes';

const PREVIEW_ROW_COUNT = 4;

interface DirectionsSectionProps {
  instructions: Instruction[];
  onShowAll: () => void;
}

function NodeSequence({ nodeRefs }: { nodeRefs: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`Junction numbers: ${nodeRefs.join(', ')}`}
      style={styles.sequence}
    >
      {nodeRefs.map((nodeRef, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.sign}>
            <AppText variant="label" color="action">
              {nodeRef}
            </AppText>
          </View>
          {index < nodeRefs.length - 1 && <Icon name="chevron-right" size={18} color="textMuted" />}
        </View>
      ))}
    </View>
  );
}

export function DirectionsSection({ instructions, onShowAll }: DirectionsSectionProps): ReactNode {
  // A large junction carries its number on several instructions in a row.
  const nodeRefs = instructions
    .flatMap((instruction) => instruction.nodeRef ?? [])
    .filter((nodeRef, index, allRefs) => nodeRef !== allRefs[index - 1]);
  return (
    <>
      {nodeRefs.length > 1 && (
        <SectionCard title="Junction numbers">
          <NodeSequence nodeRefs={nodeRefs} />
        </SectionCard>
      )}
      <SectionCard title="Directions">
        {instructions.slice(0, PREVIEW_ROW_COUNT).map((instruction) => (
          <InstructionRow key={instruction.index} instruction={instruction} />
        ))}
        {instructions.length > PREVIEW_ROW_COUNT && (
          <AppButton
            label={`Show all ${instructions.length} directions`}
            variant="text"
            onPress={onShowAll}
          />
        )}
      </SectionCard>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  sequence: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center' },
  sign: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.action,
  },
}));
