import { RADIANS_PER_DEGREE, wrapDegrees } from '@fernmile/geometry';

import { E7_PER_DEGREE, getNodeCount, type RoadGraph } from '../../graph';
import { type Cut, MinimumCutFinder } from './minimumCut';

/** A set of road nodes, held once per sweep direction and sorted along that direction. */
export type Cell = Uint32Array[];

interface Bisection {
  cells: [Cell, Cell];
  /** The edges between the two cells, each directed from the first to the second. */
  cutEdges: number[];
}

const SWEEP_ANGLES_DEG = [0, 45, 90, 135];
/** Share of a cell's nodes at each end of a sweep that the cut must separate. */
const TERMINAL_SHARE = 0.25;

function sortNodesAlong(graph: RoadGraph, angleDeg: number): Uint32Array {
  const { nodeLonsE7, nodeLatsE7 } = graph;
  const lonScale = Math.cos((nodeLatsE7[0] / E7_PER_DEGREE) * RADIANS_PER_DEGREE);
  const lonWeight = Math.cos(angleDeg * RADIANS_PER_DEGREE) * lonScale;
  const latWeight = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const nodes = new Uint32Array(getNodeCount(graph));
  const sortKeys = new Float64Array(nodes.length);
  for (let node = 0; node < nodes.length; node++) {
    const relativeLon = wrapDegrees((nodeLonsE7[node] - nodeLonsE7[0]) / E7_PER_DEGREE);
    nodes[node] = node;
    sortKeys[node] = relativeLon * lonWeight + (nodeLatsE7[node] / E7_PER_DEGREE) * latWeight;
  }
  return nodes.sort((first, second) => sortKeys[first] - sortKeys[second]);
}

export function createRootCell(graph: RoadGraph): Cell {
  return SWEEP_ANGLES_DEG.map((angleDeg) => sortNodesAlong(graph, angleDeg));
}

/** Cut edges per node of the smaller side: low for a cut that is both small and balanced. */
function getExpansion({ directedEdges, sourceSideNodes }: Cut, nodeCount: number): number {
  return (
    directedEdges.length / Math.min(sourceSideNodes.length, nodeCount - sourceSideNodes.length)
  );
}

/** Inertial flow: the best minimum cut between a cell's two ends, over all sweep directions. */
export function createCellBisector(graph: RoadGraph): (cell: Cell) => Bisection {
  const cutFinder = new MinimumCutFinder(graph);
  const isOnSourceSide = new Uint8Array(getNodeCount(graph));

  return (cell) => {
    const nodeCount = cell[0].length;
    const [cut] = cell
      .map((nodes) => cutFinder.findCut(nodes, Math.ceil(nodeCount * TERMINAL_SHARE)))
      .sort((first, second) => getExpansion(first, nodeCount) - getExpansion(second, nodeCount));
    cutFinder.removeEdges(cut.directedEdges);

    for (const node of cell[0]) isOnSourceSide[node] = 0;
    for (const node of cut.sourceSideNodes) isOnSourceSide[node] = 1;
    return {
      cells: [
        cell.map((nodes) => nodes.filter((node) => isOnSourceSide[node] === 1)),
        cell.map((nodes) => nodes.filter((node) => isOnSourceSide[node] === 0)),
      ],
      cutEdges: cut.directedEdges,
    };
  };
}
