import type { SurfaceShare } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SectionCard } from '../../../shared/components';
import { radii, spacing, SURFACE_BAR_COLORS } from '../../../shared/design';
import { formatDistance, SURFACE_LABELS } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';

/** A shorter share would be shown as "0 m". */
const MIN_LISTED_DISTANCE_M = 5;

export function SurfaceSection({ surfaces }: { surfaces: SurfaceShare[] }): ReactNode {
  const units = usePreference('units');
  const shares = surfaces
    .filter((share) => share.distanceM >= MIN_LISTED_DISTANCE_M)
    .sort((first, second) => second.distanceM - first.distanceM);
  if (shares.every((share) => share.surface === 'unknown')) return null;
  return (
    <SectionCard title="Surfaces">
      <View style={styles.bar}>
        {shares.map(({ surface, distanceM }) => (
          <View
            key={surface}
            style={{ flexGrow: distanceM, backgroundColor: SURFACE_BAR_COLORS[surface] }}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ surface, distanceM }) => (
          <View key={surface} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: SURFACE_BAR_COLORS[surface] }]} />
            <AppText style={styles.label}>{SURFACE_LABELS[surface]}</AppText>
            <AppText color="textMuted">{formatDistance(distanceM, units)}</AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: radii.tag, overflow: 'hidden' },
  legend: { gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  label: { flex: 1 },
});
