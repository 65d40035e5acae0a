/**
 * A directed graph in compressed sparse row form. The arcs of vertex `v` are the indexes from
 * `offsets[v]` up to `offsets[v + 1]`, and `neighbors` holds the other end of each arc.
 */
export interface AdjacencyLists {
  offsets: Uint32Array;
  neighbors: Uint32Array;
}

const INITIAL_ARC_CAPACITY = 1024;

/** Builds the lists of vertex 0, 1, 2, ... in turn. Finished lists can be read meanwhile. */
export class AdjacencyListsBuilder implements AdjacencyLists {
  readonly offsets: Uint32Array;
  neighbors = new Uint32Array(INITIAL_ARC_CAPACITY);
  private finishedListCount = 0;
  private arcCount = 0;

  constructor(vertexCount: number) {
    this.offsets = new Uint32Array(vertexCount + 1);
  }

  addNeighbor(neighbor: number): void {
    if (this.arcCount === this.neighbors.length) {
      const grownNeighbors = new Uint32Array(2 * this.arcCount);
      grownNeighbors.set(this.neighbors);
      this.neighbors = grownNeighbors;
    }
    this.neighbors[this.arcCount++] = neighbor;
  }

  finishList(): void {
    this.offsets[++this.finishedListCount] = this.arcCount;
  }

  buildLists(): AdjacencyLists {
    return { offsets: this.offsets, neighbors: this.neighbors.subarray(0, this.arcCount) };
  }
}

export function getVertexCount(lists: AdjacencyLists): number {
  return lists.offsets.length - 1;
}

/** Reverses every arc. Each list of the result is in ascending order. */
export function transposeLists(lists: AdjacencyLists): AdjacencyLists {
  const vertexCount = getVertexCount(lists);
  const offsets = new Uint32Array(vertexCount + 1);
  for (let arc = 0; arc < lists.neighbors.length; arc++) offsets[lists.neighbors[arc] + 1]++;
  for (let vertex = 0; vertex < vertexCount; vertex++) offsets[vertex + 1] += offsets[vertex];

  const neighbors = new Uint32Array(lists.neighbors.length);
  const nextArcs = offsets.slice();
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    for (let arc = lists.offsets[vertex]; arc < lists.offsets[vertex + 1]; arc++) {
      neighbors[nextArcs[lists.neighbors[arc]]++] = vertex;
    }
  }
  return { offsets, neighbors };
}
