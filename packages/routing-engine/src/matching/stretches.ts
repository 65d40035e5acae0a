import type { RoutePoint } from '@fernmile/contracts';

import type { RouteStretch } from '../details';
import { getEdgePoint } from '../details/routeLine';
import type { RoadGraph } from '../graph';
import { alignElevations } from './elevations';
import type { MatchedSection } from './sections';

function getStartPoint(graph: RoadGraph, { paths }: MatchedSection): RoutePoint {
  const { directedEdges, startOffsetM } = paths[0];
  return getEdgePoint(graph, directedEdges[0], startOffsetM);
}

function getEndPoint(graph: RoadGraph, { paths }: MatchedSection): RoutePoint {
  const { directedEdges, endOffsetM } = paths[paths.length - 1];
  return getEdgePoint(graph, directedEdges[directedEdges.length - 1], endOffsetM);
}

/** The matched sections, with the line's own points before, between and after them. */
export function buildStretches(
  graph: RoadGraph,
  line: RoutePoint[],
  sections: MatchedSection[],
): RouteStretch[] {
  if (sections.length === 0) return [{ points: line }];
  const { firstPointIndex } = sections[0];
  const leadingPoints = alignElevations(
    line.slice(0, firstPointIndex),
    line[firstPointIndex],
    getStartPoint(graph, sections[0]),
  );
  const laterStretches = sections.flatMap((section, index): RouteStretch[] => {
    const points = alignElevations(
      line.slice(section.lastPointIndex + 1, sections.at(index + 1)?.firstPointIndex),
      line[section.lastPointIndex],
      getEndPoint(graph, section),
    );
    return [...section.paths, { points }];
  });
  return [{ points: leadingPoints }, ...laterStretches];
}
