import type { RouteDraft } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, type IconName, radii, spacing } from '../../../shared/design';
import { formatDistance, formatDuration, formatElevation } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';

const MAX_FONT_SCALE = 1.3;

function Figure({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <Icon name={icon} size={14} color="textMuted" />
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

interface LoopOptionsProps {
  loops: RouteDraft[];
  selectedLoop: RouteDraft;
  onSelect: (loop: RouteDraft) => void;
}

export function LoopOptions({ loops, selectedLoop, onSelect }: LoopOptionsProps): ReactNode {
  const styles = useStyles();
  const units = usePreference('units');
  return (
    <View role="radiogroup" aria-label="Suggested loops" style={styles.row}>
      {loops.map((loop, index) => {
        const isSelected = loop === selectedLoop;
        const distance = formatDistance(loop.distanceM, units);
        const duration = formatDuration(loop.durationS);
        const ascent = formatElevation(loop.ascentM, units);
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={`Loop ${index + 1}: ${distance}, ${duration}, ascent ${ascent}`}
            aria-checked={isSelected}
            onPress={() => onSelect(loop)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="subtitle"
              color={isSelected ? 'selection' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {distance}
            </AppText>
            <Figure icon="clock-outline" text={duration} />
            <Figure icon="arrow-top-right" text={ascent} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    gap: 2,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selectedOption: { borderColor: palette.selection, backgroundColor: palette.selectionTint },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
