import type { RoutePoint } from '@fernmile/contracts';
import {
  buildElevationProfile,
  clampNumber,
  type ElevationProfile,
  getElevationAtFraction,
  getRelativeHeight,
} from '@fernmile/geometry';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { usePalette } from '../design';
import { formatElevation } from '../format';
import { usePreference } from '../hooks';
import { AppText } from './AppText';

/** Room for the position dot above the highest and below the lowest point. */
const VERTICAL_MARGIN = 8;

interface ElevationChartProps {
  geometry: readonly RoutePoint[];
  height: number;
  /** Marks this distance along the line. */
  positionM?: number;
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

export function ElevationChart({ geometry, height, positionM }: ElevationChartProps): ReactNode {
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

  const positionFraction = clampNumber((positionM ?? 0) / profile.lengthM, 0, 1);
  const positionElevationM = getElevationAtFraction(profile, positionFraction);
  const positionX = positionFraction * width;
  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, between ${formatElevation(profile.lowestM, units)} and ${formatElevation(profile.highestM, units)}`}
      testID="elevation-chart"
      style={[styles.chart, { height }]}
    >
      <View style={styles.axis}>
        <AppText variant="caption" color="textMuted" allowFontScaling={false}>
          {formatElevation(profile.axisTopM, units)}
        </AppText>
        <AppText variant="caption" color="textMuted" allowFontScaling={false}>
          {formatElevation(profile.lowestM, units)}
        </AppText>
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden' },
});
