import { ACTIVITIES, PREFERENCES } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '../../../shared/components';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../../shared/design';
import { PREFERENCE_LABELS } from '../../../shared/format';
import { usePlan, usePlannerService } from '../services/plannerService';
import { ActivityButton } from './ActivityButton';

export const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

export function PlanOptionsBar(): ReactNode {
  const styles = useStyles();
  const currentPlan = usePlan();
  const { editPlan } = usePlannerService();
  return (
    <View style={styles.bar}>
      <ActivityButton
        activities={ACTIVITIES}
        activity={currentPlan.activity}
        onSelect={(activity) => editPlan((plan) => ({ ...plan, activity }))}
      />
      <View style={styles.preferences}>
        <SegmentedControl
          accessibilityLabel="Route preference"
          values={PREFERENCES}
          labels={PREFERENCE_LABELS}
          selectedValue={currentPlan.preference}
          onSelect={(preference) => editPlan((plan) => ({ ...plan, preference }))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.control,
  },
  preferences: { flex: 1 },
}));
