import type { Poi } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatDistance, formatPoiSubtype } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { PoiCategoryTile } from './PoiCategoryTile';

export function PoiSummary({ poi }: { poi: Poi }): ReactNode {
  const units = usePreference('units');
  return (
    <View style={styles.row}>
      <PoiCategoryTile category={poi.category} size={56} />
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {poi.name}
        </AppText>
        <AppText color="textMuted">
          {formatPoiSubtype(poi.subtype)} · {formatDistance(poi.distanceAlongM, units)} from the
          start
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
