import {
  type BoundingBox,
  getBoundingBox,
  type LatLon,
  type Position,
  toPosition,
} from '@fernmile/geometry';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type {
  MapUserPosition,
  MapViewHandle,
  MapViewport,
  MapViewProps,
} from '../../../shared/ports';
import { useDiscoverViewport } from '../../discovery';
import { hasLine, type Plan } from '../services/plan';

/** Paths are visible from this zoom level. */
export const PLANNING_ZOOM = 14;
/** Below this zoom level, a point on the map is too coarse to be a waypoint. */
export const MIN_PLANNING_ZOOM = 8;
const WORLD_VIEW = { center: [10, 30], zoom: 2 } as const;

interface PlannerCamera {
  mapProps: Pick<MapViewProps, 'ref' | 'initialView' | 'userPosition' | 'onViewportChange'>;
  viewport: MapViewport | null;
  /** Fits the waypoints, and also `geometry` if the line is known. */
  showPlan: (plan: Plan, geometry?: readonly Position[]) => void;
  showArea: (bbox: BoundingBox) => void;
  showPosition: (position: LatLon) => void;
  showUserPosition: (position: LatLon) => void;
  changeZoom: (deltaZoom: number) => void;
}

export function useDiscoverView(): { center: Position; zoom: number } {
  const { center, zoom } = useDiscoverViewport() ?? WORLD_VIEW;
  return { center, zoom };
}

function getPlanView(plan: Plan, geometry: readonly Position[] = []): MapViewProps['initialView'] {
  const positions: Position[] = plan.waypoints.map(toPosition);
  return hasLine(plan)
    ? { bbox: getBoundingBox(positions.concat(geometry)) }
    : { center: positions[0], zoom: PLANNING_ZOOM };
}

/** The Planner opens on its plan or, while it is empty, on the area that Discover shows. */
export function usePlannerCamera(plan: Plan): PlannerCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const { center, zoom } = useDiscoverView();
  const isEmpty = plan.waypoints.length === 0;
  const [initialView] = useState(() => (isEmpty ? { center, zoom } : getPlanView(plan)));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [userPosition, setUserPosition] = useState<MapUserPosition | null>(null);

  const isFocused = useIsFocused();
  const followedCenterRef = useRef(center);
  const followDiscover = useEffectEvent(() => {
    if (isEmpty && center !== followedCenterRef.current)
      mapRef.current?.moveCamera({ center, zoom });
    followedCenterRef.current = center;
  });
  useEffect(() => {
    if (isFocused) followDiscover();
  }, [isFocused, center]);

  function showPosition(position: LatLon): void {
    const nextZoom = Math.max(viewport?.zoom ?? 0, PLANNING_ZOOM);
    mapRef.current?.moveCamera({ center: toPosition(position), zoom: nextZoom });
  }

  return {
    mapProps: { ref: mapRef, initialView, userPosition, onViewportChange: setViewport },
    viewport,
    showArea: (bbox) => mapRef.current?.fitBounds(bbox),
    showPosition,
    showPlan(shownPlan, geometry) {
      followedCenterRef.current = center;
      const view = getPlanView(shownPlan, geometry);
      if ('bbox' in view) mapRef.current?.fitBounds(view.bbox);
      else mapRef.current?.moveCamera(view);
    },
    showUserPosition(position) {
      setUserPosition({ position: toPosition(position), headingDeg: null });
      showPosition(position);
    },
    changeZoom: (deltaZoom) => mapRef.current?.changeZoom(deltaZoom),
  };
}
