import type { Activity } from '@fernmile/contracts';
import { getMercatorY, type Position, wrapDegrees } from '@fernmile/geometry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { Icon } from '../../../shared/components';
import { ACTIVITY_ICONS, createThemedStyles, radii, usePalette } from '../../../shared/design';

const SIZE = 72;
const DRAWING_SIZE = 50;
/** Slightly up and left of the middle, away from the badge. */
const DRAWING_CENTER = 34;
const BADGE_SIZE = 26;

function centerAxis(values: number[], scale: number): number[] {
  const middle = (Math.min(...values) + Math.max(...values)) / 2;
  return values.map((value) => DRAWING_CENTER + (value - middle) * scale);
}

function projectOutline(outline: Position[]): [x: number, y: number][] {
  const axes = [
    outline.map(([lon]) => wrapDegrees(lon - outline[0][0]) / 360),
    outline.map(([, lat]) => getMercatorY(lat)),
  ];
  const extent = Math.max(...axes.map((values) => Math.max(...values) - Math.min(...values)));
  const [xValues, yValues] = axes.map((values) =>
    centerAxis(values, extent > 0 ? DRAWING_SIZE / extent : 0),
  );
  return xValues.map((x, index) => [x, yValues[index]]);
}

interface RouteThumbnailProps {
  outline: Position[];
  activity: Activity;
}

/** The shape of a route, with its start and its activity. */
export function RouteThumbnail({ outline, activity }: RouteThumbnailProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const points = projectOutline(outline);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={SIZE}
        height={SIZE}
        stroke={palette.action}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Polyline points={points.join(' ')} fill="none" strokeWidth={2.25} />
        <Circle
          cx={points[0][0]}
          cy={points[0][1]}
          r={3.25}
          fill={palette.surface}
          strokeWidth={2}
        />
      </Svg>
      <View style={styles.badge}>
        <Icon name={ACTIVITY_ICONS[activity]} size={15} color="onFill" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.card,
    backgroundColor: palette.actionTint,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.action,
  },
}));
