import { reverseEdge, type RoadGraph } from '../../graph';
import { type Cell, createCellBisector, createRootCell } from './inertialFlow';
import { orderByMinimumFill } from './minimumFill';

/** Up to this size, the greedy order is quicker to find and has fewer shortcuts than a dissection. */
const MAX_LEAF_NODE_COUNT = 256;

/**
 * The contraction order: every directed edge, least important first. A cut of the road graph is a
 * separator of the turn graph, and ranks above the two cells that it separates.
 */
export function computeContractionOrder(graph: RoadGraph): Uint32Array {
  const bisectCell = createCellBisector(graph);
  const order = new Uint32Array(graph.headNodes.length);
  let nextRank = 0;

  // A path that crosses a cut must cross back before it crosses the same way again. Edges of one
  // direction therefore have no arcs among them, and contracting them first creates none.
  function appendSeparator(cutEdges: readonly number[]): void {
    for (const directedEdge of cutEdges) order[nextRank++] = directedEdge;
    for (const directedEdge of cutEdges) order[nextRank++] = reverseEdge(directedEdge);
  }

  function appendCell(cell: Cell): void {
    const [nodes] = cell;
    if (nodes.length <= MAX_LEAF_NODE_COUNT) {
      orderByMinimumFill(graph, nodes).forEach(appendSeparator);
      return;
    }
    const { cells, cutEdges } = bisectCell(cell);
    cells.forEach(appendCell);
    appendSeparator(cutEdges);
  }

  appendCell(createRootCell(graph));
  return order;
}
