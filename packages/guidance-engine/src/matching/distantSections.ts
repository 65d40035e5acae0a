import { getDistanceM } from '@fernmile/geometry';

import { BACK_ON_ROUTE_DISTANCE_M, OFF_ROUTE_DISTANCE_M } from '../deviation';
import { getIntervalS } from '../fixes/locationFix';
import type { MotionSample } from '../fixes/motion';
import type { LinePass } from '../route/routeLine';
import {
  getLineStepM,
  MAX_DETOUR_RATIO,
  SEARCH_WINDOW_M,
  sortByProximity,
  updateWrongWayScore,
} from './lineMovement';

const MAX_SECTION_COUNT = 6;
/** Movement that proves a distant section, when the current section is out of range and in range. */
const UNCONTESTED_EVIDENCE = { distanceM: 40, durationS: 4 };
const CONTESTED_EVIDENCE = { distanceM: 100, durationS: 15 };
/** A path that crosses the line also advances along it, but by a smaller share of its length. */
const MIN_ALIGNMENT_RATIO = 0.85;

/** A pass outside the search window, observed while the current section does not fit the fixes. */
export interface DistantSection {
  pass: LinePass;
  firstSample: MotionSample;
  advanceM: number;
  wrongWayScore: number;
}

interface SectionObservation {
  passes: readonly LinePass[];
  sample: MotionSample;
  currentProgressM: number;
  /**
   * False when the user turned onto the section directly from the current one. Walking back to that
   * junction then only cancels the backward movement, and does not count as following the section.
   */
  hasLeftLine: boolean;
}

function findContinuedSection(
  sections: readonly DistantSection[],
  pass: LinePass,
  sample: MotionSample,
): DistantSection | null {
  let nearest: DistantSection | null = null;
  let maxDistanceM = SEARCH_WINDOW_M + sample.stepM * MAX_DETOUR_RATIO;
  for (const section of sections) {
    const distanceM = Math.abs(pass.progressM - section.pass.progressM);
    if (distanceM <= maxDistanceM) {
      nearest = section;
      maxDistanceM = distanceM;
    }
  }
  return nearest;
}

function observePass(
  sections: readonly DistantSection[],
  pass: LinePass,
  { sample, hasLeftLine }: SectionObservation,
): DistantSection | null {
  const previous = findContinuedSection(sections, pass, sample);
  if (!previous) {
    const isOnSection = pass.offsetM <= BACK_ON_ROUTE_DISTANCE_M;
    return isOnSection ? { pass, firstSample: sample, advanceM: 0, wrongWayScore: 0 } : null;
  }
  const lineStepM = getLineStepM(previous.pass.progressM, pass.progressM, sample.stepM);
  const advanceM = previous.advanceM + lineStepM;
  const isRestarted = hasLeftLine && advanceM < 0;
  return {
    pass,
    firstSample: isRestarted ? sample : previous.firstSample,
    advanceM: isRestarted ? 0 : advanceM,
    wrongWayScore: updateWrongWayScore(previous.wrongWayScore, lineStepM, sample.accuracyM),
  };
}

export function observeDistantSections(
  sections: readonly DistantSection[],
  observation: SectionObservation,
): DistantSection[] {
  const nearbyPasses = observation.passes.filter(({ offsetM }) => offsetM <= OFF_ROUTE_DISTANCE_M);
  return sortByProximity(nearbyPasses, observation.currentProgressM)
    .slice(0, MAX_SECTION_COUNT)
    .map((pass) => observePass(sections, pass, observation))
    .filter((section) => section !== null);
}

/** The first section along which the user has moved forward for long enough. */
export function findFollowedSection(
  sections: readonly DistantSection[],
  sample: MotionSample,
  isContested: boolean,
): DistantSection | undefined {
  const evidence = isContested ? CONTESTED_EVIDENCE : UNCONTESTED_EVIDENCE;
  const isProven = sections.some(
    (section) =>
      section.advanceM >= evidence.distanceM &&
      section.advanceM >=
        getDistanceM(section.firstSample.position, sample.position) * MIN_ALIGNMENT_RATIO &&
      getIntervalS(section.firstSample, sample) >= evidence.durationS,
  );
  // Repeated laps gather almost the same evidence. The order of `sections` decides between them.
  return isProven ? sections.find(({ advanceM }) => advanceM >= evidence.distanceM / 2) : undefined;
}
