import type { Position } from '@fernmile/geometry';
import { useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import type { MapViewProps } from '../../../shared/ports';
import { moveWaypoint, type Plan } from '../services/plan';
import { usePlan, usePlannerService } from '../services/plannerService';

/** Keeps a drag at half of the server's rate limit for plans. */
const DRAG_UPDATE_INTERVAL_MS = 100;

export interface WaypointDrag {
  /** The plan as it would be if the waypoint were released now. */
  draggedPlan: Plan | null;
  mapHandlers: Pick<MapViewProps, 'onMarkerDrag' | 'onMarkerDragEnd'>;
}

/** A whole drag is one edit. The marker keeps its stored position until then: the map moves it. */
export function useWaypointDrag(): WaypointDrag {
  const plan = usePlan();
  const { editPlan } = usePlannerService();
  const [draggedPlan, setDraggedPlan] = useState<Plan | null>(null);
  const updateDrag = useThrottledCallback((markerId: string, position: Position) => {
    setDraggedPlan(moveWaypoint(plan, Number(markerId), position));
  }, DRAG_UPDATE_INTERVAL_MS);

  function endDrag(markerId: string, position: Position): void {
    updateDrag.cancel();
    setDraggedPlan(null);
    editPlan((currentPlan) => moveWaypoint(currentPlan, Number(markerId), position));
  }

  return { draggedPlan, mapHandlers: { onMarkerDrag: updateDrag, onMarkerDragEnd: endDrag } };
}
