import type { OsmGeometryLookup, OsmPosition, OsmWayGeometry } from '@fernmile/routing-engine';

import { COORDINATE_UNITS_PER_DEGREE } from './primitiveBlock';

const INITIAL_CAPACITY = 1 << 12;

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

/** Maps element ids to the order in which they were added, by binary search. */
class IdIndex {
  private readonly ids = new NumberColumn(Float64Array);
  private isAscending = true;
  /** Row indexes by ascending id; built on demand, and only for a file that is not sorted. */
  private sortedRows = new Uint32Array(0);
  private previousRow = 0;

  addId(id: number): void {
    const { values, length } = this.ids;
    if (length > 0 && id < values[length - 1]) this.isAscending = false;
    this.ids.push(id);
  }

  /** Returns -1 for an unknown id. */
  findRow(id: number): number {
    // Consecutive nodes of a way often have consecutive rows.
    const nextRow = this.previousRow + 1;
    const isNextRow = nextRow < this.ids.length && this.ids.values[nextRow] === id;
    this.previousRow = isNextRow ? nextRow : this.searchRow(id);
    return this.previousRow;
  }

  private searchRow(id: number): number {
    const { values, length } = this.ids;
    if (!this.isAscending && this.sortedRows.length < length) this.sortRows();
    let low = 0;
    let high = length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const row = this.isAscending ? middle : this.sortedRows[middle];
      if (values[row] === id) return row;
      if (values[row] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  private sortRows(): void {
    const { values, length } = this.ids;
    this.sortedRows = new Uint32Array(length)
      .map((_value, row) => row)
      .sort((first, second) => values[first] - values[second]);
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
