import type { Hazard, HazardType, RouteSection } from '@fernmile/contracts';

import { isReversedEdge } from '../graph';
import type { ActivityGraph } from '../profiles/activityGraph';
import { allowsDirection } from '../tags/oneWay';
import { type EdgeSpan, getPassedNode } from './routeTrace';

/** Hazards of one type that are at most this far apart are listed as one. */
const HAZARD_MERGE_GAPS_M: Record<HazardType, number> = {
  ferry: 0,
  ford: 20,
  steps: 30,
  dismount: 30,
  demanding_path: 100,
  lock: 250,
  portage: 30,
  closure: 100,
};

function toSection(startM: number, endM: number): RouteSection {
  return { atDistanceM: Math.round(startM), lengthM: Math.round(endM) - Math.round(startM) };
}

/** Extends `section` over `next` if the gap between them is at most `maxGapM`. */
function mergeSection(
  section: RouteSection | undefined,
  next: RouteSection,
  maxGapM: number,
): boolean {
  if (!section || next.atDistanceM - section.atDistanceM - section.lengthM > maxGapM) return false;
  section.lengthM = next.atDistanceM + next.lengthM - section.atDistanceM;
  return true;
}

function addHazard(hazards: Hazard[], hazard: Hazard): void {
  const previous = hazards.findLast(({ type }) => type === hazard.type);
  const hasSameTimes =
    previous?.season === hazard.season && previous?.closedTimes === hazard.closedTimes;
  const mergeable = hasSameTimes ? previous : undefined;
  if (!mergeSection(mergeable, hazard, HAZARD_MERGE_GAPS_M[hazard.type])) hazards.push(hazard);
}

export function listHazards(activityGraph: ActivityGraph, spans: readonly EdgeSpan[]): Hazard[] {
  const hazards: Hazard[] = [];
  spans.forEach(({ rule, startM, endM }, index) => {
    const node = getPassedNode(activityGraph.graph, spans, index);
    const nodeHazard = node < 0 ? undefined : activityGraph.getPassage(node)?.hazard;
    if (nodeHazard) addHazard(hazards, { type: nodeHazard, ...toSection(startM, startM) });
    if (!rule.hazard) return;
    const season = rule.way.ferrySeason;
    const closedTimes = rule.way.closedTimes?.[activityGraph.profile.mode];
    addHazard(hazards, {
      type: rule.hazard,
      ...toSection(startM, endM),
      ...(season && { season }),
      ...(closedTimes && { closedTimes }),
    });
  });
  return hazards;
}

export function listOneWaySections(spans: readonly EdgeSpan[]): RouteSection[] {
  const sections: RouteSection[] = [];
  for (const { directedEdge, rule, startM, endM } of spans) {
    if (allowsDirection(rule.directions, !isReversedEdge(directedEdge))) continue;
    const section = toSection(startM, endM);
    if (!mergeSection(sections.at(-1), section, 0)) sections.push(section);
  }
  return sections;
}
