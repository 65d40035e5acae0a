import { type Position, simplifyLine } from '@fernmile/geometry';
import { type ReactElement, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { getCasingWidth, getDashPattern } from '../../shared/map';
import type { MapLine } from '../../shared/ports';
import { toLatLng } from './nativeCamera';

/** Each change of a polyline converts all of its coordinates. */
const MAX_POINT_COUNT = 5000;

function limitPointCount(positions: readonly Position[]): readonly Position[] {
  let simplifiedLine = positions;
  for (let toleranceM = 1; simplifiedLine.length > MAX_POINT_COUNT; toleranceM *= 2) {
    simplifiedLine = simplifyLine(simplifiedLine, toleranceM);
  }
  return simplifiedLine;
}

/** Android takes the stroke width in dp, but the dash pattern in pixels. */
function convertDashLength(length: number): number {
  return Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(length) : length;
}

/**
 * iOS ignores `zIndex`, and puts an overlay on top whenever it is mounted or changed. So there a
 * line remounts with each change of a layer beneath it.
 */
export function getLineKey(
  line: MapLine,
  lowerLines: readonly MapLine[],
  tileLayerKey: string,
): string {
  if (Platform.OS === 'android') return line.id;
  const lowerLineKeys = lowerLines.map(({ id, positions }) =>
    [id, positions.length, positions[0], positions.at(-1)].join(),
  );
  return [tileLayerKey, ...lowerLineKeys, line.id, line.casingColor].join();
}

export function NativeLine({ line, index }: { line: MapLine; index: number }): ReactElement {
  const coordinates = useMemo(
    () => limitPointCount(line.positions).map(toLatLng),
    [line.positions],
  );
  const commonProps = {
    coordinates,
    lineCap: 'round',
    lineJoin: 'round',
    lineDashPattern: getDashPattern(line)?.map(convertDashLength),
    // The map's own press handler finds pressed lines, with one radius on both platforms.
    tappable: false,
  } as const;

  return (
    <>
      {line.casingColor && (
        <Polyline
          {...commonProps}
          strokeColor={line.casingColor}
          strokeWidth={getCasingWidth(line)}
          zIndex={2 * index}
        />
      )}
      <Polyline
        {...commonProps}
        strokeColor={line.color}
        strokeWidth={line.width}
        zIndex={2 * index + 1}
      />
    </>
  );
}
