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

/** An arrow joins two numbers only where signs lead from one to the other. */
function NodeSequence({ junctions }: { junctions: Instruction[] }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`Junction numbers: ${junctions.map(({ nodeRef }) => nodeRef).join(', ')}`}
      style={styles.sequence}
    >
      {junctions.map(({ nodeRef, nextNodeRef }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.sign}>
            <AppText variant="label" color="action">
              {nodeRef}
            </AppText>
          </View>
          {index < junctions.length - 1 && (
            <Icon
              name={nextNodeRef ? 'chevron-right' : 'dots-horizontal'}
              size={18}
              color="textMuted"
            />
          )}
        </View>
      ))}
    </View>
  );
}

export function DirectionsSection({ instructions, onShowAll }: DirectionsSectionProps): ReactNode {
  // A large junction carries its number on several instructions in a row.
  const junctions = instructions
    .filter(({ nodeRef }) => nodeRef !== undefined)
    .filter(({ nodeRef }, index, numbered) => nodeRef !== numbered.at(index + 1)?.nodeRef);
  return (
    <>
      {junctions.length > 1 && (
        <SectionCard title="Junction numbers">
          <NodeSequence junctions={junctions} />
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
