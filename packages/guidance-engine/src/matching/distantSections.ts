import { OFF_ROUTE_DISTANCE_M } from '../deviation';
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
/** A path that crosses the line also advances along it, but changes its offset as it does. */
const MAX_DIVERGENCE_RATIO = 0.5;

/** A pass outside the search window, observed while the current section does not fit the fixes. */
export interface DistantSection {
  pass: LinePass;
  /** When the observation started. */
  timestampMs: number;
  advanceM: number;
  wrongWayScore: number;
}

export interface SectionObservation {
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

export function observeDistantSections(
  sections: readonly DistantSection[],
  { passes, sample, currentProgressM, hasLeftLine }: SectionObservation,
): DistantSection[] {
  const nearbyPasses = passes.filter(({ offsetM }) => offsetM <= OFF_ROUTE_DISTANCE_M);
  return sortByProximity(nearbyPasses, currentProgressM)
    .slice(0, MAX_SECTION_COUNT)
    .map((pass) => {
      const previous = findContinuedSection(sections, pass, sample);
      if (!previous)
        return { pass, timestampMs: sample.timestampMs, advanceM: 0, wrongWayScore: 0 };
      const lineStepM = getLineStepM(previous.pass.progressM, pass.progressM, sample);
      const advanceM = previous.advanceM + lineStepM;
      return {
        pass,
        timestampMs: previous.timestampMs,
        advanceM: hasLeftLine ? Math.max(0, advanceM) : advanceM,
        wrongWayScore: updateWrongWayScore(previous.wrongWayScore, lineStepM, sample.accuracyM),
      };
    });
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
      section.pass.offsetM <= section.advanceM * MAX_DIVERGENCE_RATIO &&
      getIntervalS(section, sample) >= evidence.durationS,
  );
  // Repeated laps gather almost the same evidence. The order of `sections` decides between them.
  return isProven ? sections.find(({ advanceM }) => advanceM >= evidence.distanceM / 2) : undefined;
}
