import { type BoundingBox, containsPosition, expandBoundingBox } from '@fernmile/geometry';
import { E7_PER_DEGREE, getNodePosition, type RoadGraph } from '@fernmile/routing-engine';

import { findMainLine, getExpectedLengthM } from './mainLine';
import { type Arc, buildMemberNetwork, getWalkLengthM, splitIntoComponents } from './memberNetwork';
import { orientWalk } from './orientation';
import type { RouteRelation } from './RouteRelationCollector';
import type { RoutePart } from './routeText';

/** A section must be this many times as long as a whole route, to be worth a trip. */
const SECTION_LENGTH_FACTOR = 4;
/** A component with this share of the members is the whole route; the rest are stray members. */
const MIN_WHOLE_ROUTE_SHARE = 0.97;
const MIN_MAIN_PART_SHARE = 0.8;
const BORDER_WIDTH_M = 500;

/** A continuous line that becomes one catalog route. */
export interface CatalogLine extends RoutePart {
  directedEdges: number[];
}

interface CatalogRegion {
  graph: RoadGraph;
  /**
   * Set for a clipped extract. Clipping removes the outside members from relations, so that cut routes
   * look complete. A route that reaches a dead end outside this box is taken to be cut.
   */
  interiorBbox: BoundingBox | null;
}

function getRangeDeg(valuesE7: Int32Array): [min: number, max: number] {
  return [
    valuesE7.reduce((min, value) => Math.min(min, value), Infinity) / E7_PER_DEGREE,
    valuesE7.reduce((max, value) => Math.max(max, value), -Infinity) / E7_PER_DEGREE,
  ];
}

export function createCatalogRegion(graph: RoadGraph, relations: RouteRelation[]): CatalogRegion {
  if (!relations.some(({ hasClippedWay }) => hasClippedWay)) return { graph, interiorBbox: null };
  const [west, east] = getRangeDeg(graph.nodeLonsE7);
  const [south, north] = getRangeDeg(graph.nodeLatsE7);
  return { graph, interiorBbox: expandBoundingBox([west, south, east, north], -BORDER_WIDTH_M) };
}

function isBorderNode({ graph, interiorBbox }: CatalogRegion, node: number): boolean {
  const isDeadEnd = graph.nodeOutgoingOffsets[node + 1] - graph.nodeOutgoingOffsets[node] === 1;
  return (
    isDeadEnd &&
    interiorBbox !== null &&
    !containsPosition(interiorBbox, getNodePosition(graph, node))
  );
}

/** Splits a very long walk at junctions into stages of about equal length. */
function splitIntoStages(walk: Arc[], stageLengthM: number): Arc[][] {
  const lengthM = getWalkLengthM(walk);
  if (lengthM <= 2 * stageLengthM) return [walk];
  const stages = Array.from({ length: Math.round(lengthM / stageLengthM) }, (): Arc[] => []);
  let startM = 0;
  for (const arc of walk) {
    const midpointShare = (startM + arc.edge.lengthM / 2) / lengthM;
    stages[Math.min(Math.floor(midpointShare * stages.length), stages.length - 1)].push(arc);
    startM += arc.edge.lengthM;
  }
  return stages.filter((stage) => stage.length > 0);
}

/**
 * The continuous lines of a relation. A route that the extract's edge cuts gives one per section. A
 * route with a gap of its own gives its main part as a section, or nothing. No gap is ever bridged.
 */
export function assembleCatalogLines(
  region: CatalogRegion,
  relation: RouteRelation,
): CatalogLine[] {
  const { graph } = region;
  const { minLengthM, stageLengthM } = relation.kind;
  const network = buildMemberNetwork(graph, relation);
  const networkLengthM = getExpectedLengthM(network);
  const components = splitIntoComponents(network).map((component) => ({
    component,
    share: getExpectedLengthM(component) / networkLengthM,
  }));
  const isCut = relation.isCut || [...network.keys()].some((node) => isBorderNode(region, node));
  const isSection = isCut || components.every(({ share }) => share < MIN_WHOLE_ROUTE_SHARE);
  const walks = components
    .filter(({ share }) => isCut || share >= MIN_MAIN_PART_SHARE)
    .map(({ component }) => findMainLine(component) ?? [])
    .filter((walk) => getWalkLengthM(walk) >= minLengthM * (isSection ? SECTION_LENGTH_FACTOR : 1))
    .map((walk) => orientWalk(graph, relation, walk));
  return walks.flatMap((walk, sectionIndex) =>
    splitIntoStages(walk, stageLengthM).map((stage, stageIndex, stages) => ({
      directedEdges: stage.map(({ directedEdge }) => directedEdge),
      section: isSection ? { number: sectionIndex + 1, count: walks.length } : undefined,
      stage: stages.length > 1 ? { number: stageIndex + 1, count: stages.length } : undefined,
    })),
  );
}
