import type { OsmGeometryLookup, OsmPosition, OsmWayGeometry } from '@fernmile/routing-engine';

import { COORDINATE_UNITS_PER_DEGREE } from './primitiveBlock';

const INITIAL_CAPACITY = 1 << 12;
const NEARBY_ID_COUNT = 512;

/** An append-only typed array. A `Map` holds at most 2^24 entries, fewer than a country's nodes. */
class NumberColumn {
  values: Float64Array | Int32Array;
  length = 0;

  constructor(private readonly ArrayType: Float64ArrayConstructor | Int32ArrayConstructor) {
    this.values = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(this.length * 2);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[this.length++] = value;
  }
}

/** Maps element ids to the order in which they were added. Add every id before the first lookup. */
class IdIndex {
  private readonly ids = new NumberColumn(Float64Array);
  private isSorted = true;
  /** The row of each id, for a file whose ids had to be sorted. */
  private rows: Uint32Array | null = null;
  private previousIndex = 0;

  addId(id: number): void {
    const { values, length } = this.ids;
    if (length > 0 && id < values[length - 1]) this.isSorted = false;
    this.ids.push(id);
  }

  /** Binary search; returns -1 for an unknown id. */
  findRow(id: number): number {
    if (!this.isSorted) this.sortIds();
    const { values, length } = this.ids;
    // The nodes of a way mostly have nearby ids, so the previous result narrows the search.
    let low = Math.max(0, this.previousIndex - NEARBY_ID_COUNT);
    let high = Math.min(length - 1, this.previousIndex + NEARBY_ID_COUNT);
    if (id < values[low] || id > values[high]) {
      low = 0;
      high = length - 1;
    }
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (values[middle] < id) low = middle + 1;
      else high = middle;
    }
    if (length === 0 || values[low] !== id) return -1;
    this.previousIndex = low;
    return this.rows ? this.rows[low] : low;
  }

  private sortIds(): void {
    const ids = this.ids.values.subarray(0, this.ids.length);
    this.rows = Uint32Array.from(ids.keys()).sort((first, second) => ids[first] - ids[second]);
    ids.sort();
    this.isSorted = true;
  }
}

/** The position of every node and the node list of every way: 16 bytes a node, 8 a way node. */
export class GeometryStore implements OsmGeometryLookup {
  private readonly nodeIndex = new IdIndex();
  private readonly nodeCoordinates = new NumberColumn(Int32Array);
  private readonly wayIndex = new IdIndex();
  private readonly wayEndOffsets = new NumberColumn(Float64Array);
  private readonly wayNodeIds = new NumberColumn(Float64Array);

  addNode(nodeId: number, lonUnits: number, latUnits: number): void {
    this.nodeIndex.addId(nodeId);
    this.nodeCoordinates.push(lonUnits);
    this.nodeCoordinates.push(latUnits);
  }

  addWay(wayId: number, nodeIds: number[]): void {
    this.wayIndex.addId(wayId);
    for (const nodeId of nodeIds) this.wayNodeIds.push(nodeId);
    this.wayEndOffsets.push(this.wayNodeIds.length);
  }

  findNodePosition(nodeId: number): OsmPosition | null {
    const row = this.nodeIndex.findRow(nodeId);
    if (row < 0) return null;
    const { values } = this.nodeCoordinates;
    return [
      values[2 * row] / COORDINATE_UNITS_PER_DEGREE,
      values[2 * row + 1] / COORDINATE_UNITS_PER_DEGREE,
    ];
  }

  findNodePositions(nodeIds: number[]): (OsmPosition | null)[] {
    return nodeIds.map((nodeId) => this.findNodePosition(nodeId));
  }

  findWayGeometry(wayId: number): OsmWayGeometry | null {
    const row = this.wayIndex.findRow(wayId);
    if (row < 0) return null;
    const endOffsets = this.wayEndOffsets.values;
    const startOffset = row === 0 ? 0 : endOffsets[row - 1];
    const nodeIds = Array.from(this.wayNodeIds.values.subarray(startOffset, endOffsets[row]));
    return { nodeIds, positions: this.findNodePositions(nodeIds) };
  }
}
