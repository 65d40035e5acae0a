import type { Poi, RoutePoint } from '@fernmile/contracts';
import { simplifyLine, toPosition } from '@fernmile/geometry';

import { mapColors, POI_CATEGORY_COLORS, POI_CATEGORY_ICONS } from '../../../shared/design';
import type { MapLine, MapMarker } from '../../../shared/ports';

/** Below one pixel at street level, yet it thins a recorded track to a few thousand points. */
const DISPLAY_TOLERANCE_M = 1;

export function buildRouteLine(geometry: readonly RoutePoint[]): MapLine {
  return {
    id: 'route',
    positions: simplifyLine(geometry, DISPLAY_TOLERANCE_M),
    color: mapColors.route,
    casingColor: mapColors.routeCasing,
    width: 5,
  };
}

/** A loop has one marker for both of its ends. */
export function buildEndpointMarkers({
  geometry,
  isLoop,
}: {
  geometry: readonly RoutePoint[];
  isLoop: boolean;
}): MapMarker[] {
  const start: MapMarker = {
    id: 'start',
    position: geometry[0],
    accessibilityLabel: isLoop ? 'Start and finish' : 'Start',
    appearance: { kind: 'pin', icon: 'flag', color: mapColors.start },
  };
  const finish: MapMarker = {
    id: 'finish',
    position: geometry[geometry.length - 1],
    accessibilityLabel: 'Finish',
    appearance: { kind: 'pin', icon: 'flag-checkered', color: mapColors.end },
  };
  return isLoop ? [start] : [finish, start];
}

/** The marker's id is the POI's. */
export function buildPoiMarker(poi: Poi, kind: 'dot' | 'pin'): MapMarker {
  const symbol = {
    icon: POI_CATEGORY_ICONS[poi.category],
    color: POI_CATEGORY_COLORS[poi.category],
  };
  return {
    id: poi.id,
    position: toPosition(poi),
    accessibilityLabel: poi.name,
    appearance: kind === 'pin' ? { kind: 'pin', ...symbol } : { kind: 'dot', ...symbol },
  };
}
