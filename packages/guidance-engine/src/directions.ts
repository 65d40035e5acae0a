import type { Hazard } from '@fernmile/contracts';
import { getBearingDeg, type Position } from '@fernmile/geometry';

import { getAnnouncementDistanceM } from './announcements/scheduleCues';
import { OFF_ROUTE_DISTANCE_M } from './deviation';
import type { GuidanceState } from './guidanceState';
import {
  findUpcomingIndex,
  type GuidanceInstruction,
  type GuidanceRoute,
  listUpcomingInstructions,
} from './route/guidanceRoute';
import { getLinePosition } from './route/routeLine';

/** The screen shows a following turn or a hazard this many times earlier than the voice. */
const PREVIEW_DISTANCE_RATIO = 2;

/** What the user has to do now. */
export type Directions =
  | { kind: 'locating' | 'paused' | 'arrived' | 'wrong_way' | 'other_section' }
  | { kind: 'approach' | 'off_route'; target: Position; distanceM: number; bearingDeg: number }
  | {
      kind: 'instruction';
      instruction: GuidanceInstruction;
      distanceM: number;
      thenInstruction?: GuidanceInstruction;
    };

function getPreviewDistanceM({ motion }: GuidanceState): number {
  return getAnnouncementDistanceM('advance', motion.averageSpeedMps) * PREVIEW_DISTANCE_RATIO;
}

export function getDirections(route: GuidanceRoute, state: GuidanceState): Directions {
  const { status, location, match, trip } = state;
  if (status === 'finished') return { kind: 'arrived' };
  if (status === 'paused') return { kind: 'paused' };
  if (!location) return { kind: 'locating' };

  const { offsetM, progressM } = location.nearestPass;
  if (status === 'off_route' || (!match && offsetM > OFF_ROUTE_DISTANCE_M)) {
    const target = getLinePosition(route.line, progressM);
    const bearingDeg = getBearingDeg(location.position, target);
    return { kind: match ? 'off_route' : 'approach', target, distanceM: offsetM, bearingDeg };
  }
  if (match?.isWrongWay) return { kind: 'wrong_way' };
  if (match && !match.isOnSection && match.distantSections.length > 0) {
    return { kind: 'other_section' };
  }

  const upcoming = listUpcomingInstructions(route, trip, 2);
  const [instruction] = upcoming;
  const next = upcoming.at(1);
  const isNextClose =
    next && next.atDistanceM - instruction.atDistanceM <= getPreviewDistanceM(state);
  return {
    kind: 'instruction',
    instruction,
    distanceM: instruction.atDistanceM - trip.progressM,
    thenInstruction: isNextClose ? next : undefined,
  };
}

export function findUpcomingHazard(
  { hazards }: GuidanceRoute,
  state: GuidanceState,
): { hazard: Hazard; distanceM: number } | null {
  const { progressM, finishM } = state.trip;
  const hazard = hazards.at(findUpcomingIndex(hazards, progressM));
  if (!hazard || hazard.atDistanceM > finishM) return null;
  const distanceM = hazard.atDistanceM - progressM;
  return distanceM <= getPreviewDistanceM(state) ? { hazard, distanceM } : null;
}
