import { toRouteDistanceM } from '@fernmile/guidance-engine';
import type { ReactNode } from 'react';

import { ElevationChart } from '../../../shared/components';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';

/** About one step for each dp of the chart's width; a smaller move would not be visible. */
const POSITION_STEP_COUNT = 400;

export function TripProfile({ height }: { height: number }): ReactNode {
  const { geometry, guidanceRoute } = useGuidanceSession().plan;
  const stepM = guidanceRoute.lengthM / POSITION_STEP_COUNT;
  const stepIndex = useGuidanceState(({ trip }) =>
    Math.round(toRouteDistanceM(guidanceRoute, trip.progressM) / stepM),
  );
  return <ElevationChart geometry={geometry} height={height} positionM={stepIndex * stepM} />;
}
