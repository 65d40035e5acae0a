import type { Place, RouteCluster, RouteSummary } from '@fernmile/contracts';
import { getDistanceM, toPosition } from '@fernmile/geometry';

import { ACTIVITY_ICONS, mapColors } from '../../../shared/design';
import { ACTIVITY_LABELS, formatCount } from '../../../shared/format';
import { getMarkerFrame, getMetersPerDp } from '../../../shared/map';
import type { MapMarker } from '../../../shared/ports';
import { PLACE_TYPE_APPEARANCES } from './placeTypes';

export function toRouteCluster({ id, activity, start }: RouteSummary): RouteCluster {
  return { ...start, routeCount: 1, routeId: id, activity };
}

export function getClusterMarkerId({ routeId, lat, lon, routeCount }: RouteCluster): string {
  return routeId ?? [lat, lon, routeCount].join('|');
}

export function buildClusterMarker(cluster: RouteCluster): MapMarker {
  const { activity, routeCount } = cluster;
  return {
    id: getClusterMarkerId(cluster),
    position: toPosition(cluster),
    appearance: activity
      ? { kind: 'pin', icon: ACTIVITY_ICONS[activity], color: mapColors.pin }
      : { kind: 'cluster', count: routeCount },
    accessibilityLabel: activity
      ? `${ACTIVITY_LABELS[activity]} route`
      : formatCount(routeCount, 'route'),
  };
}

/** A settlement or a larger area fills the view, so it gets no marker. */
export function buildPlaceMarkers(place: Place | null): MapMarker[] {
  if (!place || PLACE_TYPE_APPEARANCES[place.featureType].isArea) return [];
  const { icon } = PLACE_TYPE_APPEARANCES[place.featureType];
  return [
    {
      id: 'searched-place',
      position: toPosition(place),
      appearance: { kind: 'pin', icon, color: mapColors.selectedPin },
      accessibilityLabel: place.name,
    },
  ];
}

function getMarkerRadiusM({ lat, routeCount }: RouteCluster, zoom: number): number {
  const { width } = getMarkerFrame({ kind: 'cluster', count: routeCount });
  return (width / 2) * getMetersPerDp(lat, zoom);
}

/** The server groups by grid cell, so the clusters of two neighboring cells can cover each other. */
export function mergeOverlappingClusters(clusters: RouteCluster[], zoom: number): RouteCluster[] {
  const merged: RouteCluster[] = [];
  for (const cluster of [...clusters].sort(
    (first, second) => second.routeCount - first.routeCount,
  )) {
    const index = merged.findIndex(
      (larger) =>
        getDistanceM(toPosition(larger), toPosition(cluster)) <
        getMarkerRadiusM(larger, zoom) + getMarkerRadiusM(cluster, zoom),
    );
    if (index === -1) {
      merged.push(cluster);
    } else {
      const { lat, lon, routeCount } = merged[index];
      merged[index] = { lat, lon, routeCount: routeCount + cluster.routeCount };
    }
  }
  // A marker grows with its count, so a merge can cause a new overlap.
  return merged.length < clusters.length ? mergeOverlappingClusters(merged, zoom) : merged;
}
