import {
  composeThenLabel,
  type Directions,
  findUpcomingHazard,
  getDirections,
} from '@fernmile/guidance-engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '../../../shared/components';
import {
  type ColorRole,
  createThemedStyles,
  HAZARD_ICONS,
  radii,
  shadows,
  spacing,
  usePalette,
} from '../../../shared/design';
import { usePreference } from '../../../shared/hooks';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';
import { useMaxFontScale } from '../hooks/useIsShortScreen';
import { describeDirections, describeHazard } from '../services/describeDirections';
import { ManeuverSymbol } from './ManeuverSymbol';

const SYMBOL_SIZE = 60;
const STRIP_SYMBOL_SIZE = 24;

interface BannerColors {
  fill: ColorRole;
  text: ColorRole;
}

const GUIDING: BannerColors = { fill: 'guidanceBanner', text: 'onHeader' };
const WAITING: BannerColors = { fill: 'selection', text: 'onFill' };
const WARNING: BannerColors = { fill: 'warning', text: 'onWarning' };

const BANNER_COLORS: Record<Directions['kind'], BannerColors> = {
  instruction: GUIDING,
  arrived: GUIDING,
  locating: WAITING,
  approach: WAITING,
  paused: WAITING,
  off_route: WARNING,
  wrong_way: WARNING,
  other_section: WARNING,
};

const STATE_ICONS = {
  arrived: 'flag-checkered',
  locating: 'crosshairs-question',
  paused: 'pause-circle',
  wrong_way: 'arrow-u-down-left-bold',
  other_section: 'map-marker-question',
} as const;

function BannerSymbol({
  directions,
  headingDeg,
}: {
  directions: Directions;
  headingDeg: number;
}): ReactNode {
  if (directions.kind === 'instruction')
    return <ManeuverSymbol instruction={directions.instruction} size={SYMBOL_SIZE} />;
  const color = BANNER_COLORS[directions.kind].text;
  if (!('target' in directions))
    return <Icon name={STATE_ICONS[directions.kind]} size={SYMBOL_SIZE} color={color} />;
  return (
    <View style={{ transform: [{ rotate: `${directions.bearingDeg - headingDeg}deg` }] }}>
      <Icon name="arrow-up-circle" size={SYMBOL_SIZE} color={color} />
    </View>
  );
}

function StripText({ text, color }: { text: string; color: ColorRole }): ReactNode {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  return (
    <AppText
      variant="subtitle"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={styles.text}
    >
      {text}
    </AppText>
  );
}

/** What to do next and, beneath it, a hazard or a second turn that follows closely. */
export function DirectionsBanner(): ReactNode {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale();
  const palette = usePalette();
  const units = usePreference('units');
  const { guidanceRoute } = useGuidanceSession().plan;
  const state = useGuidanceState((current) => current);
  const directions = getDirections(guidanceRoute, state);
  const { headline, detail } = describeDirections(directions, units);
  const colors = BANNER_COLORS[directions.kind];
  const isGuiding = directions.kind === 'instruction';
  const upcomingHazard = isGuiding ? findUpcomingHazard(guidanceRoute, state) : null;
  const thenInstruction = isGuiding && !upcomingHazard ? directions.thenInstruction : undefined;

  return (
    <View
      testID="directions-banner"
      style={[styles.banner, { backgroundColor: palette[colors.fill] }]}
    >
      <View
        accessible
        role={colors === WARNING ? 'alert' : 'group'}
        aria-label={`${headline}, ${detail}`}
        style={styles.main}
      >
        <BannerSymbol directions={directions} headingDeg={state.location?.headingDeg ?? 0} />
        <View style={styles.text}>
          <AppText
            variant="display"
            color={colors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale}
            style={isGuiding && styles.distance}
          >
            {headline}
          </AppText>
          <AppText
            color={colors.text}
            numberOfLines={2}
            adjustsFontSizeToFit
            minimumFontScale={0.8}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.detail}
          >
            {detail}
          </AppText>
        </View>
      </View>
      {upcomingHazard && (
        <View style={[styles.strip, styles.hazardStrip]}>
          <Icon
            name={HAZARD_ICONS[upcomingHazard.hazard.type]}
            size={STRIP_SYMBOL_SIZE}
            color="onWarning"
          />
          <StripText color="onWarning" text={describeHazard(upcomingHazard, units)} />
        </View>
      )}
      {thenInstruction && (
        <View style={[styles.strip, styles.thenStrip]}>
          <ManeuverSymbol instruction={thenInstruction} size={STRIP_SYMBOL_SIZE} />
          <StripText color="onHeader" text={composeThenLabel(thenInstruction)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: { borderRadius: radii.sheet, ...shadows.overlay },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 100,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  distance: { fontSize: 40, lineHeight: 46, fontVariant: ['tabular-nums'] },
  detail: { fontSize: 20, lineHeight: 25, fontWeight: '600' },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  hazardStrip: { backgroundColor: palette.warning },
  thenStrip: { backgroundColor: palette.scrim },
}));
