import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type IconName, radii, spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  icons?: Record<Value, IconName>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  values,
  labels,
  icons,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'selection' : 'textMuted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {icons && <Icon name={icons[value]} size={18} color={color} />}
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
              {labels[value]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: palette.surfaceMuted },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: palette.selection, backgroundColor: palette.selectionTint },
}));
