import type { Hazard, Units } from '@fernmile/contracts';
import {
  composeInstructionLabel,
  type Directions,
  estimateRemainingS,
  getDirections,
  type GuidanceRoute,
  type GuidanceState,
  roundDistance,
} from '@fernmile/guidance-engine';

import { formatDistance, formatDuration, HAZARD_LABELS } from '../../../shared/format';
import type { InstructionNotice } from '../../../shared/ports';

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

export const FOREGROUND_ONLY_MESSAGE = 'Navigation works only while Fernmile is on the screen.';

export const FOREGROUND_ONLY_NOTICE: InstructionNotice = {
  symbol: 'warning',
  distanceText: '',
  instructionText: FOREGROUND_ONLY_MESSAGE,
  remainingText: 'Open Fernmile to continue',
  isAnnouncement: false,
};

const STATE_SYMBOLS = {
  locating: 'start',
  approach: 'start',
  paused: 'paused',
  arrived: 'arrive',
  off_route: 'warning',
  wrong_way: 'warning',
  other_section: 'warning',
} as const;

/** Coarser than `formatDistance`, so that the figure holds still long enough to be read. */
export function formatCueDistance(distanceM: number, units: Units): string {
  const { amount, unit } = roundDistance(distanceM, units);
  return `${amount} ${unit}`;
}

function isReached(distanceM: number): boolean {
  return roundDistance(distanceM, 'km').amount === 0;
}

export function describeHazard(
  { hazard, distanceM }: { hazard: Hazard; distanceM: number },
  units: Units,
): string {
  const label = HAZARD_LABELS[hazard.type];
  return isReached(distanceM) ? label : `${label} in ${formatCueDistance(distanceM, units)}`;
}

function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

/** The two lines of the banner. */
export function describeDirections(
  directions: Directions,
  units: Units,
): { headline: string; detail: string } {
  switch (directions.kind) {
    case 'instruction': {
      const isAtTurn = isReached(directions.distanceM);
      return {
        headline: isAtTurn ? 'Now' : formatCueDistance(directions.distanceM, units),
        detail: composeInstructionLabel(directions.instruction),
      };
    }
    case 'approach':
      return {
        headline: formatCueDistance(directions.distanceM, units),
        detail: `Head ${formatCompassPoint(directions.bearingDeg)} to the route`,
      };
    case 'off_route': {
      const distanceText = formatCueDistance(directions.distanceM, units);
      const compassPoint = formatCompassPoint(directions.bearingDeg);
      return { headline: 'Off route', detail: `Head ${distanceText} ${compassPoint}` };
    }
    case 'wrong_way':
      return { headline: 'Wrong way', detail: 'Turn around' };
    case 'other_section':
      return { headline: 'Check the map', detail: 'This is another part of the route' };
    case 'locating':
      return { headline: 'Finding you', detail: 'Waiting for a GPS signal' };
    case 'paused':
      return { headline: 'Paused', detail: 'Resume when you are ready' };
    case 'arrived':
      return { headline: 'Arrived', detail: 'You have reached the finish' };
  }
}

/** A changed `instructionText` bypasses the notifier's rate limit, so it never holds a distance. */
function getNoticeTexts(
  directions: Directions,
  units: Units,
): Pick<InstructionNotice, 'distanceText' | 'instructionText'> {
  const { headline, detail } = describeDirections(directions, units);
  if (directions.kind === 'off_route') {
    return {
      distanceText: formatCueDistance(directions.distanceM, units),
      instructionText: headline,
    };
  }
  return 'distanceM' in directions
    ? { distanceText: headline, instructionText: detail }
    : { distanceText: '', instructionText: `${headline}. ${detail}` };
}

export function buildNotice(
  route: GuidanceRoute,
  state: GuidanceState,
  units: Units,
): Omit<InstructionNotice, 'isAnnouncement'> {
  const { trip } = state;
  const directions = getDirections(route, state);
  const remainingDistanceText = formatDistance(trip.finishM - trip.progressM, units);
  return {
    symbol:
      directions.kind === 'instruction'
        ? directions.instruction.type
        : STATE_SYMBOLS[directions.kind],
    ...getNoticeTexts(directions, units),
    remainingText: `${remainingDistanceText} · ${formatDuration(estimateRemainingS(route, trip))}`,
  };
}
