import { type CatalogRegion, isBorderNode } from './catalogRegion';
import { findMainLine, getExpectedLengthM } from './mainLine';
import { type Arc, buildMemberNetwork, getWalkLengthM, splitIntoComponents } from './memberNetwork';
import { addMissingMembers } from './missingMembers';
import { orientWalk } from './orientation';
import type { RouteRelation } from './RouteRelationCollector';
import type { RoutePart } from './routeText';
import { addReturnTrip, isIncompleteWalk } from './statedExtent';

/** A section must be this many times as long as a whole route, to be worth a trip. */
const SECTION_LENGTH_FACTOR = 4;
/** A component with this share of the members is the whole route; the rest are stray members. */
const MIN_WHOLE_ROUTE_SHARE = 0.97;
const MIN_MAIN_PART_SHARE = 0.8;

/** A continuous line that becomes one catalog route. */
export interface CatalogLine extends RoutePart {
  directedEdges: number[];
}

export type RejectionReason = 'gap' | 'branches' | 'too_short';

interface AssemblyResult {
  lines: CatalogLine[];
  /** Set when `lines` is empty. */
  rejectionReason?: RejectionReason;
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

function buildLines({ kind }: RouteRelation, walks: Arc[][], isSection: boolean): CatalogLine[] {
  const minLengthM = kind.minLengthM * (isSection ? SECTION_LENGTH_FACTOR : 1);
  const longWalks = walks.filter((walk) => getWalkLengthM(walk) >= minLengthM);
  return longWalks.flatMap((walk, sectionIndex) =>
    splitIntoStages(walk, kind.stageLengthM).map((stage, stageIndex, stages) => ({
      directedEdges: stage.map(({ directedEdge }) => directedEdge),
      section: isSection ? { number: sectionIndex + 1, count: longWalks.length } : undefined,
      stage: stages.length > 1 ? { number: stageIndex + 1, count: stages.length } : undefined,
    })),
  );
}

/**
 * The continuous lines of a relation, wholly on mapped ways. A route that the extract's edge cuts gives
 * one per section. A route with a gap of its own gives its main part as a section, or nothing.
 */
export function assembleCatalogLines(
  region: CatalogRegion,
  relation: RouteRelation,
): AssemblyResult {
  const { graph } = region;
  const network = buildMemberNetwork(graph, relation);
  addMissingMembers(graph, relation.kind.activity, network);
  const isCut = relation.isCut || [...network.keys()].some((node) => isBorderNode(region, node));
  const networkLengthM = getExpectedLengthM(network);
  const parts = splitIntoComponents(network)
    .map((component) => ({ component, share: getExpectedLengthM(component) / networkLengthM }))
    .filter(({ share }) => isCut || share >= MIN_MAIN_PART_SHARE);
  if (parts.length === 0) return { lines: [], rejectionReason: isCut ? 'too_short' : 'gap' };

  const walks = parts
    .map(({ component }) => findMainLine(component))
    .filter((walk) => walk !== null)
    .map((walk) => orientWalk(graph, relation, walk))
    .map((walk) => (isCut ? walk : addReturnTrip(relation.tags, walk)));
  if (walks.length === 0) return { lines: [], rejectionReason: 'branches' };

  const isSection =
    isCut ||
    parts[0].share < MIN_WHOLE_ROUTE_SHARE ||
    isIncompleteWalk(graph, relation.tags, walks[0]);
  const lines = buildLines(relation, walks, isSection);
  return lines.length > 0 ? { lines } : { lines, rejectionReason: 'too_short' };
}
