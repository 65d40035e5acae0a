import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBox,
  getDistanceM,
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
import type { CalculatedLine } from './useCalculatedLine';

/** Paths are visible from this zoom level. */
export const PLANNING_ZOOM = 14;
const WORLD_VIEW = { center: [10, 30], zoom: 2 } as const;
/** Of the plan's diagonal. Keeps waypoints clear of the buttons over the map. */
const FIT_MARGIN_FRACTION = 0.08;

interface PlannerCamera {
  mapProps: Pick<MapViewProps, 'ref' | 'initialView' | 'userPosition' | 'onViewportChange'>;
  viewport: MapViewport | null;
  /** Fits the waypoints at once, and the line as soon as it is calculated. */
  showPlan: (plan: Plan) => void;
  showArea: (bbox: BoundingBox) => void;
  showUserPosition: (position: LatLon) => void;
  changeZoom: (deltaZoom: number) => void;
}

export function useDiscoverView(): { center: Position; zoom: number } {
  const { center, zoom } = useDiscoverViewport() ?? WORLD_VIEW;
  return { center, zoom };
}

function getPlanView(plan: Plan, geometry: readonly Position[] = []): MapViewProps['initialView'] {
  const positions: Position[] = plan.waypoints.map(toPosition);
  if (!hasLine(plan)) return { center: positions[0], zoom: PLANNING_ZOOM };
  const bbox = getBoundingBox(positions.concat(geometry));
  const diagonalM = getDistanceM([bbox[0], bbox[1]], [bbox[2], bbox[3]]);
  return { bbox: expandBoundingBox(bbox, diagonalM * FIT_MARGIN_FRACTION) };
}

/** The Planner opens on its plan or, while it is empty, on the area that Discover shows. */
export function usePlannerCamera(plan: Plan, line: CalculatedLine): PlannerCamera {
  const mapRef = useRef<MapViewHandle>(null);
  const discoverView = useDiscoverView();
  const isEmpty = plan.waypoints.length === 0;
  const [initialView] = useState(() => (isEmpty ? discoverView : getPlanView(plan)));
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [userPosition, setUserPosition] = useState<MapUserPosition | null>(null);

  const isFocused = useIsFocused();
  const followedCenterRef = useRef(discoverView.center);
  const followDiscover = useEffectEvent(() => {
    const hasMoved = discoverView.center !== followedCenterRef.current;
    if (isEmpty && hasMoved) mapRef.current?.moveCamera(discoverView);
    followedCenterRef.current = discoverView.center;
  });
  useEffect(() => {
    if (isFocused) followDiscover();
  }, [isFocused, discoverView.center]);

  const [planToFit, setPlanToFit] = useState(isEmpty ? null : plan);
  const geometry = line.isCurrent ? line.draft?.geometry : undefined;
  useEffect(() => {
    if (planToFit !== plan || geometry) setPlanToFit(null);
    if (planToFit !== plan) return;
    const view = getPlanView(plan, geometry);
    if ('bbox' in view) mapRef.current?.fitBounds(view.bbox);
    else mapRef.current?.moveCamera(view);
  }, [planToFit, plan, geometry]);

  return {
    mapProps: { ref: mapRef, initialView, userPosition, onViewportChange: setViewport },
    viewport,
    showPlan: setPlanToFit,
    showArea: (bbox) => mapRef.current?.fitBounds(bbox),
    showUserPosition(latLon) {
      const position = toPosition(latLon);
      setUserPosition({ position, headingDeg: null });
      const zoom = Math.max(viewport?.zoom ?? 0, PLANNING_ZOOM);
      mapRef.current?.moveCamera({ center: position, zoom });
    },
    changeZoom: (deltaZoom) => mapRef.current?.changeZoom(deltaZoom),
  };
}
