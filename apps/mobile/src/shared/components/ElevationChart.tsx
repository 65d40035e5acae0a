import type { RoutePoint } from '@fernmile/contracts';
import {
  buildElevationProfile,
  clampNumber,
  type ElevationProfile,
  getElevationAtFraction,
  getRelativeHeight,
} from '@fernmile/geometry';
import { type ReactNode, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { usePalette } from '../design';
import { formatDistance, formatElevation } from '../format';
import { usePreference } from '../hooks';
import { AppText } from './AppText';
import { Badge } from './Badge';

/** Room for the position dot above the highest and below the lowest point. */
const VERTICAL_MARGIN = 8;

interface ElevationChartProps {
  geometry: readonly RoutePoint[];
  height: number;
  /** Marks this distance along the line. */
  positionM?: number;
  /** Adds distance labels beneath `height`. */
  showsDistanceAxis?: boolean;
  /** Receives the distance along the line that the user touches. */
  onScrub?: (positionM: number) => void;
}

function getChartY(profile: ElevationProfile, elevationM: number, height: number): number {
  return (
    height -
    VERTICAL_MARGIN -
    getRelativeHeight(profile, elevationM) * (height - 2 * VERTICAL_MARGIN)
  );
}

/** SVG paths with a break wherever the elevation is unknown. */
function buildPaths(
  profile: ElevationProfile,
  width: number,
  height: number,
): { line: string; area: string } {
  const runs: [x: number, y: number][][] = [[]];
  profile.elevationsM.forEach((elevationM, index) => {
    if (elevationM === null) runs.push([]);
    else
      runs[runs.length - 1].push([
        (index * width) / (profile.elevationsM.length - 1),
        getChartY(profile, elevationM, height),
      ]);
  });
  const drawnRuns = runs.filter((run) => run.length > 1);
  return {
    line: drawnRuns.map((run) => `M${run.join('L')}`).join(''),
    area: drawnRuns.map((run) => `M${run.join('L')}V${height}H${run[0][0]}Z`).join(''),
  };
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" allowFontScaling={false}>
      {text}
    </AppText>
  );
}

export function ElevationChart({
  geometry,
  height,
  positionM,
  showsDistanceAxis = false,
  onScrub,
}: ElevationChartProps): ReactNode {
  const palette = usePalette();
  const units = usePreference('units');
  const [width, setWidth] = useState(0);
  const profile = useMemo(() => buildElevationProfile(geometry), [geometry]);
  const paths = useMemo(
    () => profile && buildPaths(profile, width, height),
    [profile, width, height],
  );
  if (!profile || !paths)
    return <AppText color="textMuted">Elevation is unknown for this route</AppText>;

  const { lengthM, lowestM, highestM, axisTopM } = profile;
  const positionFraction = clampNumber((positionM ?? 0) / lengthM, 0, 1);
  const positionElevationM = getElevationAtFraction(profile, positionFraction);
  const positionX = positionFraction * width;

  function handleTouch(event: GestureResponderEvent): void {
    onScrub?.(clampNumber(event.nativeEvent.locationX / width, 0, 1) * lengthM);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, between ${formatElevation(lowestM, units)} and ${formatElevation(highestM, units)}`}
      testID="elevation-chart"
      style={styles.chart}
    >
      <View style={[styles.elevationAxis, { height }]}>
        <AxisLabel text={formatElevation(axisTopM, units)} />
        <AxisLabel text={formatElevation(lowestM, units)} />
      </View>
      <View
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => onScrub !== undefined}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        <Svg width={width} height={height}>
          <Path d={paths.area} fill={palette.chartFill} />
          <Path
            d={paths.line}
            fill="none"
            stroke={palette.action}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {positionM !== undefined && positionElevationM !== null && (
            <>
              <Line
                x1={positionX}
                x2={positionX}
                y1={0}
                y2={height}
                stroke={palette.selection}
                strokeWidth={1.5}
              />
              <Circle
                cx={positionX}
                cy={getChartY(profile, positionElevationM, height)}
                r={6}
                fill={palette.selection}
                stroke={palette.surface}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
        {onScrub && positionM !== undefined && (
          // On the side that the finger does not cover.
          <View style={[styles.readout, positionFraction < 0.5 ? { right: 0 } : { left: 0 }]}>
            <Badge
              tone="selection"
              label={`${formatElevation(positionElevationM, units)} at ${formatDistance(positionM, units)}`}
            />
          </View>
        )}
        {showsDistanceAxis && (
          <View style={styles.distanceAxis}>
            <AxisLabel text="Start" />
            <AxisLabel text={formatDistance(lengthM / 2, units)} />
            <AxisLabel text={formatDistance(lengthM, units)} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  elevationAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  readout: { position: 'absolute', top: 0 },
  distanceAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
});
