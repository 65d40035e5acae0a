import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type IconName, radii, shadows, spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` where only one chip of the group can be selected. */
  role?: 'checkbox' | 'radio';
  /** Adds a shadow, for a chip over the map. */
  isFloating?: boolean;
}

/** The touch target is taller than the pill, so rows of chips need no vertical gap. */
export function ChoiceChip({
  label,
  icon,
  isSelected,
  onPress,
  role = 'checkbox',
  isFloating = false,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'selection' : 'text';
  const shownIcon = isSelected && role === 'checkbox' ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill, isFloating && shadows.card]}>
        {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selectedPill: { borderColor: palette.selection, backgroundColor: palette.selectionTint },
}));
