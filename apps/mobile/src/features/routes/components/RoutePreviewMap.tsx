import { MAX_LOOP_GAP_M, type RoutePoint } from '@fernmile/contracts';
import { getBoundingBox, getDistanceM } from '@fernmile/geometry';
import { type ReactNode, useMemo } from 'react';

import { AppMap } from '../../../shared/components';
import type { MapViewProps } from '../../../shared/ports';
import { buildEndpointMarkers, buildRouteLine } from '../services/routeMapFeatures';

interface RoutePreviewMapProps extends Pick<MapViewProps, 'padding' | 'tileSource'> {
  geometry: readonly RoutePoint[];
}

/** A still map of a whole line with its start and finish. It fills its parent. */
export function RoutePreviewMap({ geometry, ...mapProps }: RoutePreviewMapProps): ReactNode {
  const { bbox, lines, markers } = useMemo(() => {
    const isLoop = getDistanceM(geometry[0], geometry[geometry.length - 1]) <= MAX_LOOP_GAP_M;
    return {
      bbox: getBoundingBox(geometry),
      lines: [buildRouteLine(geometry)],
      markers: buildEndpointMarkers({ geometry, isLoop }),
    };
  }, [geometry]);
  return (
    <AppMap
      key={bbox.join()}
      accessibilityLabel="Route preview"
      initialView={{ bbox }}
      lines={lines}
      markers={markers}
      isInteractive={false}
      {...mapProps}
    />
  );
}
