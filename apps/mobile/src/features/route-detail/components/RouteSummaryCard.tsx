import type { Route } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Badge,
  Icon,
  RouteBadges,
  StatisticsRow,
  Touchable,
} from '../../../shared/components';
import {
  ACTIVITY_ICONS,
  createThemedStyles,
  radii,
  shadows,
  spacing,
  VISIBILITY_ICONS,
} from '../../../shared/design';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatMakerName,
  VISIBILITY_LABELS,
} from '../../../shared/format';
import { useCurrentUser, usePreference } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';

export function RouteSummaryCard({ route }: { route: Route }): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const units = usePreference('units');
  const showsVisibility = useCurrentUser()?.id === route.ownerId || route.visibility !== 'public';
  const makerName = formatMakerName(route.makerName);
  return (
    <View style={styles.card}>
      <RouteBadges route={route}>
        {showsVisibility && (
          <Badge
            label={VISIBILITY_LABELS[route.visibility]}
            icon={VISIBILITY_ICONS[route.visibility]}
          />
        )}
      </RouteBadges>
      <AppText variant="headline" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {route.title}
      </AppText>
      <Touchable
        role="link"
        aria-label={`By ${makerName}`}
        onPress={() => navigation.push('MakerProfile', { makerId: route.ownerId })}
        style={styles.maker}
      >
        <Icon name="account-circle-outline" size={20} color="action" />
        <AppText variant="label" color="action" style={styles.makerName}>
          {makerName}
        </AppText>
        <Icon name="chevron-right" size={18} color="action" />
      </Touchable>
      <View style={styles.statistics}>
        <StatisticsRow
          statistics={[
            {
              label: 'Distance',
              value: formatDistance(route.distanceM, units),
              icon: ACTIVITY_ICONS[route.activity],
            },
            {
              label: 'Time',
              value: formatDuration(route.durationS),
              icon: 'clock-outline',
              iconColor: 'selection',
            },
            {
              label: 'Ascent',
              value: formatElevation(route.ascentM, units),
              icon: 'arrow-top-right',
            },
            {
              label: 'Descent',
              value: formatElevation(route.descentM, units),
              icon: 'arrow-bottom-right',
              iconColor: 'error',
            },
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.card,
  },
  title: { marginTop: spacing.sm },
  maker: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
  },
  makerName: { flexShrink: 1 },
  statistics: { marginHorizontal: -spacing.md, marginTop: spacing.xs },
}));
