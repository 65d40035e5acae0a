import { toModeMask, VEHICLE_MODES } from '../../tags/travelMode';
import {
  getEdgeCount,
  getHeadNode,
  getNodeCount,
  getOriginalDirectedEdge,
  getOutgoingEdges,
  getTailNode,
  isReversedEdge,
  reverseEdge,
  type RoadGraph,
  toDirectedEdge,
} from '../roadGraph';
import { appendEdgeCopies } from './edgeCopies';
import type { ForbiddenSequence } from './forbiddenSequences';

/*
 * A search knows only the edge that it arrives on, but a via-way restriction A-B-C depends on the
 * edge before that. So B gets a copy, which means "B, entered from A". From A only the copy can be
 * entered, and from the copy C cannot. In general, every history of two or more edges that begins
 * a forbidden sequence gets a copy of its last edge, as in the Aho-Corasick automaton.
 */

/** The most recent directed edges of a path, oldest first. */
type History = readonly number[];

const VEHICLE_MODE_MASK = toModeMask(VEHICLE_MODES);

function getLastEdge(history: History): number {
  return history[history.length - 1];
}

/** Keys of the suffixes of two or more edges, longest first. */
function listSuffixKeys(history: History): string[] {
  return history.slice(1).map((_, startIndex) => history.slice(startIndex).join());
}

/** The distinct proper prefixes of two or more edges, sorted by their last edge. */
function listCopiedHistories(sequences: readonly ForbiddenSequence[]): History[] {
  const historiesByKey = new Map<string, History>();
  for (const { directedEdges } of sequences) {
    for (let length = 2; length < directedEdges.length; length++) {
      const history = directedEdges.slice(0, length);
      historiesByKey.set(history.join(), history);
    }
  }
  return [...historiesByKey.values()].sort(
    (first, second) => getLastEdge(first) - getLastEdge(second),
  );
}

/** In ascending order, every directed edge that ends at an inner node of a sequence. */
function listAffectedEdges(graph: RoadGraph, sequences: readonly ForbiddenSequence[]): number[] {
  const viaNodes = new Set(
    sequences.flatMap(({ directedEdges }) =>
      directedEdges.slice(1).map((directedEdge) => getTailNode(graph, directedEdge)),
    ),
  );
  return [...viaNodes]
    .flatMap((node) => Array.from(getOutgoingEdges(graph, node), reverseEdge))
    .sort((first, second) => first - second);
}

/** Returns `baseGraph` with the edge copies and the forbidden turns that enforce `sequences`. */
export function addTurnTable(
  baseGraph: RoadGraph,
  sequences: readonly ForbiddenSequence[],
): RoadGraph {
  const histories = listCopiedHistories(sequences);
  const graph = appendEdgeCopies(baseGraph, histories.map(getLastEdge));
  const historiesByCopy = new Map<number, History>();
  const copiesByKey = new Map<string, number>();
  histories.forEach((history, copyIndex) => {
    const isReversed = isReversedEdge(getLastEdge(history));
    const copy = toDirectedEdge(getEdgeCount(baseGraph) + copyIndex, isReversed);
    historiesByCopy.set(copy, history);
    copiesByKey.set(history.join(), copy);
  });
  const modeMasksByKey = new Map<string, number>();
  for (const { directedEdges, modeMask } of sequences) {
    const key = directedEdges.join();
    modeMasksByKey.set(key, (modeMasksByKey.get(key) ?? 0) | modeMask);
  }

  function getForbiddenModeMask(fromEdge: number, toEdge: number): number {
    const originalToEdge = getOriginalDirectedEdge(graph, toEdge);
    const keys = listSuffixKeys([...(historiesByCopy.get(fromEdge) ?? [fromEdge]), originalToEdge]);
    const [requiredEdge = originalToEdge] = keys.flatMap((key) => copiesByKey.get(key) ?? []);
    const isReversal = originalToEdge === reverseEdge(getOriginalDirectedEdge(graph, fromEdge));
    if (isReversal || toEdge !== requiredEdge) return VEHICLE_MODE_MASK;
    return keys.reduce((modeMask, key) => modeMask | (modeMasksByKey.get(key) ?? 0), 0);
  }

  const turns = listAffectedEdges(graph, sequences).flatMap((fromEdge) =>
    Array.from(getOutgoingEdges(graph, getHeadNode(graph, fromEdge)), (toEdge) => ({
      fromEdge,
      toEdge,
      modeMask: getForbiddenModeMask(fromEdge, toEdge),
    })).filter(({ modeMask }) => modeMask !== 0),
  );
  const nodeRestrictionMasks = new Uint8Array(getNodeCount(graph));
  for (const turn of turns)
    nodeRestrictionMasks[getHeadNode(graph, turn.fromEdge)] |= turn.modeMask;
  return {
    ...graph,
    nodeRestrictionMasks,
    restrictionFromEdges: Uint32Array.from(turns, (turn) => turn.fromEdge),
    restrictionToEdges: Uint32Array.from(turns, (turn) => turn.toEdge),
    restrictionModeMasks: Uint8Array.from(turns, (turn) => turn.modeMask),
  };
}
