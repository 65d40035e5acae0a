import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton, AppText, IconTile, ScreenFooter } from '../../../shared/components';
import {
  ACTIVITY_ICONS,
  createThemedStyles,
  radii,
  shadows,
  spacing,
} from '../../../shared/design';
import { formatDistance, formatDuration, formatSpeed } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import { useDownloadTileSource } from '../../downloads';
import { RoutePreviewMap } from '../../routes';
import { FigureRow } from '../components/FigureRow';
import { useGuidanceService } from '../hooks/useGuidanceService';

const BADGE_SIZE = 72;

export function TripSummaryScreen({
  navigation,
  route: { params },
}: RootScreenProps<'TripSummary'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const units = usePreference('units');
  const tileSource = useDownloadTileSource(params.routeId);
  const { store } = useGuidanceService();
  const [summary] = useState(() => store.getState().summary);
  if (!summary) return null;

  const { plan, hasArrived, trip } = summary;
  const durationS = summary.elapsedMs / 1000;
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.map}>
          <RoutePreviewMap
            geometry={plan.geometry}
            tileSource={tileSource}
            padding={{ top: insets.top + spacing.lg, right: 0, bottom: radii.sheet, left: 0 }}
          />
        </View>
        <View style={styles.sheet}>
          <View style={styles.heading}>
            <IconTile
              icon={hasArrived ? 'flag-checkered' : ACTIVITY_ICONS[plan.route.activity]}
              size={BADGE_SIZE}
              tone={hasArrived ? 'action' : 'selection'}
              isRound
            />
            <AppText variant="headline" role="heading" isCentered>
              {hasArrived ? 'You have arrived' : 'Trip ended'}
            </AppText>
            <AppText variant="bodyLarge" color="textMuted" isCentered numberOfLines={2}>
              {plan.route.title}
            </AppText>
          </View>
          <FigureRow
            figures={[
              { caption: 'Distance', value: formatDistance(trip.coveredM, units) },
              { caption: 'Duration', value: formatDuration(durationS) },
              {
                caption: 'Average',
                value: formatSpeed(trip.coveredM / Math.max(1, durationS), units),
              },
            ]}
          />
        </View>
      </ScrollView>
      <ScreenFooter>
        <AppButton label="Done" isLarge onPress={() => navigation.popTo('RouteDetail', params)} />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  content: { flexGrow: 1 },
  map: { flex: 1, minHeight: 220 },
  sheet: {
    gap: spacing.xxl,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
  heading: { alignItems: 'center', gap: spacing.sm },
}));
