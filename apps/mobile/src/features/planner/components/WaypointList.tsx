import type { RouteDraft } from '@fernmile/contracts';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton, AppText } from '../../../shared/components';
import { mapColors, radii, spacing } from '../../../shared/design';
import { formatDistance } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { removeWaypoint, swapWithNextWaypoint } from '../services/plan';
import { getWaypointColor, getWaypointName } from '../services/planMapFeatures';
import { usePlan, usePlannerService } from '../services/plannerService';
import { getWaypointDistancesM } from '../services/waypointDistances';

function WaypointListRow({ index, distanceM }: { index: number; distanceM?: number }): ReactNode {
  const units = usePreference('units');
  const currentPlan = usePlan();
  const { editPlan } = usePlannerService();
  const name = getWaypointName(currentPlan, index);
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: getWaypointColor(currentPlan, index) }]}>
        <AppText variant="label" allowFontScaling={false} aria-hidden style={styles.number}>
          {index + 1}
        </AppText>
      </View>
      <View accessible style={styles.text}>
        <AppText variant="bodyLarge">{name}</AppText>
        {index > 0 && distanceM !== undefined && (
          <AppText color="textMuted">at {formatDistance(distanceM, units)}</AppText>
        )}
      </View>
      <AppIconButton
        icon="arrow-up"
        accessibilityLabel={`Move up: ${name}`}
        color="textMuted"
        isDisabled={index === 0}
        onPress={() => editPlan((plan) => swapWithNextWaypoint(plan, index - 1))}
      />
      <AppIconButton
        icon="arrow-down"
        accessibilityLabel={`Move down: ${name}`}
        color="textMuted"
        isDisabled={index === currentPlan.waypoints.length - 1}
        onPress={() => editPlan((plan) => swapWithNextWaypoint(plan, index))}
      />
      <AppIconButton
        icon="trash-can-outline"
        accessibilityLabel={`Remove: ${name}`}
        color="textMuted"
        onPress={() => editPlan((plan) => removeWaypoint(plan, index))}
      />
    </View>
  );
}

/** `draft` is the current plan's line, or `null` while there is none. */
export function WaypointList({ draft }: { draft: RouteDraft | null }): ReactNode {
  const { waypoints } = usePlan();
  const distancesM = useMemo(() => draft && getWaypointDistancesM(draft), [draft]);
  return (
    <View>
      {waypoints.map((_waypoint, index) => (
        <WaypointListRow key={index} index={index} distanceM={distancesM?.[index]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radii.pill,
  },
  number: { color: mapColors.onMarker },
  text: { flex: 1, marginLeft: spacing.md },
});
