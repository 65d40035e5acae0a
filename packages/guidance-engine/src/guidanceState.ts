import type { Position } from '@fernmile/geometry';

import type { Announcement } from './announcements/announcement';
import type { AnnouncedCue } from './announcements/scheduleCues';
import { type Deviation, INITIAL_DEVIATION } from './deviation';
import { INITIAL_MOTION, type Motion } from './fixes/motion';
import type { Signal } from './fixes/signal';
import type { RouteMatch } from './matching/routeMatch';
import type { GuidanceRoute } from './route/guidanceRoute';
import type { LinePass } from './route/routeLine';
import { createTrip, type Odometer, type Trip } from './trip';

export type GuidanceStatus = 'active' | 'off_route' | 'paused' | 'finished';

interface UserLocation {
  /** As measured. Snapping it to the line would hide a wrong turn. */
  position: Position;
  headingDeg: number | null;
  speedMps: number;
  nearestPass: LinePass;
}

export interface GuidanceState {
  status: GuidanceStatus;
  trip: Trip;
  /** `null` until the first usable fix. */
  location: UserLocation | null;
  /** When the map returns to following the user; `null` while it follows. */
  recenterAtMs: number | null;
  signal: Signal | null;
  motion: Motion;
  deviation: Deviation;
  /** `null` until the user reaches the line. */
  match: RouteMatch | null;
  odometer: Odometer | null;
  cueHistory: readonly AnnouncedCue[];
}

export interface GuidanceResult {
  state: GuidanceState;
  effects: readonly Announcement[];
}

/** `savedTrip` continues a trip on the same route, from wherever the next fix is. */
export function createGuidanceState(route: GuidanceRoute, savedTrip?: Trip): GuidanceState {
  return {
    status: 'active',
    trip: savedTrip ?? createTrip(route),
    location: null,
    recenterAtMs: null,
    signal: null,
    motion: INITIAL_MOTION,
    deviation: INITIAL_DEVIATION,
    match: null,
    odometer: null,
    cueHistory: [],
  };
}
