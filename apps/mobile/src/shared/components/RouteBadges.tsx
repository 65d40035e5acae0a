import type { RouteSummary } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTIVITY_LABELS, formatInteger, formatScore } from '../format';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon } from './Icon';

interface RouteBadgesProps {
  route: RouteSummary;
  /** Further badges. */
  children?: ReactNode;
}

/** A route's activity, its Verified mark, and its score once it has enough ratings. */
export function RouteBadges({ route, children }: RouteBadgesProps): ReactNode {
  return (
    <View style={styles.row}>
      <Badge label={ACTIVITY_LABELS[route.activity]} tone="action" />
      {route.verified && <Badge label="Verified" icon="check-decagram" tone="selection" />}
      {children}
      {route.scoreAvg !== null && (
        <View style={styles.score}>
          <Icon name="star" size={16} color="star" />
          <AppText variant="label">{formatScore(route.scoreAvg)}</AppText>
          <AppText variant="caption" color="textMuted">
            ({formatInteger(route.scoreCount)})
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
