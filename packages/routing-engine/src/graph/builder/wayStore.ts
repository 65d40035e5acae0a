import type { OsmPosition, OsmWay } from '../../osmFeatures';
import { E7_PER_DEGREE } from '../roadGraph';
import { getSortOrder, NumberList } from './numberList';

/** At least two nodes, all with a position. */
export interface NodeLine {
  nodeIds: number[];
  positions: OsmPosition[];
}

export interface StoredWay extends NodeLine {
  wayId: number;
  attributeId: number;
  nameId: number;
}

/** The parts of `way` between the nodes that the extract lacks, without repeated nodes. */
export function splitAtMissingNodes(way: Pick<OsmWay, 'nodeIds' | 'positions'>): NodeLine[] {
  const lines: NodeLine[] = [{ nodeIds: [], positions: [] }];
  way.positions.forEach((position, index) => {
    if (position === null) {
      lines.push({ nodeIds: [], positions: [] });
    } else if (index === 0 || way.nodeIds[index] !== way.nodeIds[index - 1]) {
      lines[lines.length - 1].nodeIds.push(way.nodeIds[index]);
      lines[lines.length - 1].positions.push(position);
    }
  });
  return lines.filter((line) => line.nodeIds.length >= 2);
}

/** Holds the ways of a whole extract in typed arrays, at 16 bytes per node. */
export class WayStore {
  private readonly wayIds = new NumberList(Float64Array);
  private readonly attributeIds = new NumberList(Uint32Array);
  private readonly nameIds = new NumberList(Uint32Array);
  private readonly endOffsets = new NumberList(Uint32Array);
  private readonly nodeIds = new NumberList(Float64Array);
  private readonly lonsE7 = new NumberList(Int32Array);
  private readonly latsE7 = new NumberList(Int32Array);

  addWay(way: StoredWay): void {
    this.wayIds.push(way.wayId);
    this.attributeIds.push(way.attributeId);
    this.nameIds.push(way.nameId);
    way.positions.forEach(([lon, lat], index) => {
      this.nodeIds.push(way.nodeIds[index]);
      this.lonsE7.push(Math.round(lon * E7_PER_DEGREE));
      this.latsE7.push(Math.round(lat * E7_PER_DEGREE));
    });
    this.endOffsets.push(this.nodeIds.length);
  }

  /** In ascending order of way id. */
  *iterateWays(): Generator<StoredWay> {
    for (const wayIndex of getSortOrder(this.wayIds.toArray())) yield this.getWay(wayIndex);
  }

  /** Sorted ids of the nodes that end a way, occur twice, or satisfy `isRequired`. */
  findJunctionIds(isRequired: (nodeId: number) => boolean): Float64Array {
    const occurrences = new Float64Array(this.nodeIds.length + 2 * this.wayIds.length);
    occurrences.set(this.nodeIds.toArray());
    let count = this.nodeIds.length;
    for (let wayIndex = 0; wayIndex < this.wayIds.length; wayIndex++) {
      occurrences[count++] = this.nodeIds.get(this.getStartOffset(wayIndex));
      occurrences[count++] = this.nodeIds.get(this.endOffsets.get(wayIndex) - 1);
    }
    const junctionIds = new NumberList(Float64Array);
    occurrences.sort().forEach((nodeId, index) => {
      if (index > 0 && nodeId === occurrences[index - 1]) return;
      if (nodeId === occurrences[index + 1] || isRequired(nodeId)) junctionIds.push(nodeId);
    });
    return junctionIds.toArray();
  }

  private getStartOffset(wayIndex: number): number {
    return wayIndex === 0 ? 0 : this.endOffsets.get(wayIndex - 1);
  }

  private getWay(wayIndex: number): StoredWay {
    const nodeIds: number[] = [];
    const positions: OsmPosition[] = [];
    const endOffset = this.endOffsets.get(wayIndex);
    for (let offset = this.getStartOffset(wayIndex); offset < endOffset; offset++) {
      nodeIds.push(this.nodeIds.get(offset));
      positions.push([
        this.lonsE7.get(offset) / E7_PER_DEGREE,
        this.latsE7.get(offset) / E7_PER_DEGREE,
      ]);
    }
    return {
      wayId: this.wayIds.get(wayIndex),
      attributeId: this.attributeIds.get(wayIndex),
      nameId: this.nameIds.get(wayIndex),
      nodeIds,
      positions,
    };
  }
}
