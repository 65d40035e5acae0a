import type { Activity } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ACTIVITY_ICONS, createThemedStyles, radii, spacing } from '../design';
import { ACTIVITY_LABELS } from '../format';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ActivityGridProps {
  activities: readonly Activity[];
  selectedActivity: Activity | null;
  onSelect: (activity: Activity) => void;
}

/** Picks one activity from tiles in three columns. */
export function ActivityGrid({
  activities,
  selectedActivity,
  onSelect,
}: ActivityGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Activity" style={styles.grid}>
      {activities.map((activity) => {
        const isSelected = activity === selectedActivity;
        const color = isSelected ? 'selection' : 'text';
        return (
          <Touchable
            key={activity}
            role="radio"
            aria-label={ACTIVITY_LABELS[activity]}
            aria-checked={isSelected}
            onPress={() => onSelect(activity)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon name={ACTIVITY_ICONS[activity]} size={28} color={color} />
            <AppText variant="caption" color={color} isCentered maxFontSizeMultiplier={1.3}>
              {ACTIVITY_LABELS[activity]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: palette.surfaceMuted,
  },
  selectedTile: { borderColor: palette.selection, backgroundColor: palette.selectionTint },
}));
