import { toRouteDistanceM } from '@fernmile/guidance-engine';
import type { ReactNode } from 'react';

import { ElevationChart } from '../../../shared/components';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';

const PROFILE_HEIGHT = 72;
/** About one step for each dp of the chart's width; a smaller move would not be visible. */
const POSITION_STEP_COUNT = 400;

export function TripProfile(): ReactNode {
  const { geometry, guidanceRoute } = useGuidanceSession().plan;
  const stepM = guidanceRoute.lengthM / POSITION_STEP_COUNT;
  const stepIndex = useGuidanceState(({ trip }) =>
    Math.round(toRouteDistanceM(guidanceRoute, trip.progressM) / stepM),
  );
  return (
    <ElevationChart geometry={geometry} height={PROFILE_HEIGHT} positionM={stepIndex * stepM} />
  );
}
