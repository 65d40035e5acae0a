import { type AdjacencyLists, getVertexCount, transposeLists } from './adjacencyLists';
import { NO_VERTEX } from './pathSearch';

interface DepthFirstForest {
  /** The root of each vertex's search tree. */
  roots: Int32Array;
  postorder: Uint32Array;
}

/** Iterative, because a road network is deeper than the call stack. */
function searchDepthFirst(
  { offsets, neighbors }: AdjacencyLists,
  startVertices: Uint32Array,
): DepthFirstForest {
  const roots = new Int32Array(startVertices.length).fill(NO_VERTEX);
  const postorder = new Uint32Array(startVertices.length);
  const nextArcs = offsets.slice();
  const stack: number[] = [];
  let finishedCount = 0;
  startVertices.forEach((root) => {
    if (roots[root] !== NO_VERTEX) return;
    roots[root] = root;
    stack.push(root);
    while (stack.length > 0) {
      const vertex = stack[stack.length - 1];
      if (nextArcs[vertex] === offsets[vertex + 1]) {
        postorder[finishedCount++] = vertex;
        stack.pop();
        continue;
      }
      const neighbor = neighbors[nextArcs[vertex]++];
      if (roots[neighbor] !== NO_VERTEX) continue;
      roots[neighbor] = root;
      stack.push(neighbor);
    }
  });
  return { roots, postorder };
}

/** Kosaraju's algorithm. Labels each vertex with one representative vertex of its component. */
export function findStronglyConnectedComponents(lists: AdjacencyLists): Int32Array {
  const allVertices = new Uint32Array(getVertexCount(lists)).map((_, vertex) => vertex);
  const { postorder } = searchDepthFirst(lists, allVertices);
  return searchDepthFirst(transposeLists(lists), postorder.reverse()).roots;
}
