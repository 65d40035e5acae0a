import type { RouteSummary, Units } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ACTIVITY_ICONS, createThemedStyles, type IconName, radii, spacing } from '../design';
import {
  ACTIVITY_LABELS,
  formatDistance,
  formatDuration,
  formatElevation,
  formatScore,
} from '../format';
import { usePreference } from '../hooks';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RouteBadges } from './RouteBadges';
import { Touchable } from './Touchable';

/** At font scale 1. Larger text needs more lines to show as much of the title. */
const TITLE_LINE_COUNT = 2;

interface RouteCardProps {
  route: RouteSummary;
  onPress: () => void;
  /** Replaces the activity's icon tile. */
  thumbnail?: ReactNode;
  /** A button in the top right corner. */
  accessory?: ReactNode;
  /** A row below a divider. */
  footer?: ReactNode;
}

function listFigures(route: RouteSummary, units: Units): { icon: IconName; text: string }[] {
  const figures: { icon: IconName; text: string }[] = [
    {
      icon: route.isLoop ? 'autorenew' : 'ray-start-arrow',
      text: formatDistance(route.distanceM, units),
    },
    { icon: 'clock-outline', text: formatDuration(route.durationS) },
  ];
  if (route.ascentM !== null)
    figures.push({ icon: 'arrow-top-right', text: formatElevation(route.ascentM, units) });
  return figures;
}

function describeRoute(route: RouteSummary, units: Units): string {
  return [
    route.title,
    ACTIVITY_LABELS[route.activity],
    formatDistance(route.distanceM, units),
    route.scoreAvg !== null && `score ${formatScore(route.scoreAvg)}`,
    route.verified && 'verified',
  ]
    .filter(Boolean)
    .join(', ');
}

/** The row that every route list uses. */
export function RouteCard({
  route,
  onPress,
  thumbnail,
  accessory,
  footer,
}: RouteCardProps): ReactNode {
  const styles = useStyles();
  const units = usePreference('units');
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.card}>
      <Touchable
        testID="route-card"
        aria-label={describeRoute(route, units)}
        onPress={() => onPress()}
        style={styles.summary}
      >
        {thumbnail ?? <IconTile icon={ACTIVITY_ICONS[route.activity]} size={56} />}
        <View style={styles.text}>
          <AppText
            variant="subtitle"
            numberOfLines={Math.ceil(TITLE_LINE_COUNT * fontScale)}
            style={accessory ? styles.titleBesideAccessory : null}
          >
            {route.title}
          </AppText>
          <View style={styles.figures}>
            {listFigures(route, units).map(({ icon, text }) => (
              <View key={icon} style={styles.figure}>
                <Icon name={icon} size={14} color="textMuted" />
                <AppText color="textMuted">{text}</AppText>
              </View>
            ))}
          </View>
          <RouteBadges route={route} />
        </View>
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  titleBesideAccessory: { marginRight: spacing.section },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  accessory: { position: 'absolute', top: 1, right: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
