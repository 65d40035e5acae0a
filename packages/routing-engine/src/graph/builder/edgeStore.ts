import { getBearingDeg, getCumulativeDistancesM, getPositionAtDistance } from '@fernmile/geometry';

import type { OsmPosition } from '../../osmFeatures';
import { DEGREES_PER_BEARING_UNIT, E7_PER_DEGREE, type RoadGraph } from '../roadGraph';
import { NumberList } from './numberList';
import type { StoredWay } from './wayStore';

/** Bearings aim this far along an edge, past the kinks that are drawn at junction mouths. */
const BEARING_DISTANCE_M = 20;

export type EdgeArrays = Pick<
  RoadGraph,
  | 'headNodes'
  | 'departureBearings'
  | 'edgeWayIds'
  | 'edgeAttributeIds'
  | 'edgeNameIds'
  | 'edgeLengthsM'
  | 'edgePointOffsets'
  | 'pointLonsE7'
  | 'pointLatsE7'
  | 'pointDistancesM'
>;

/** Accumulates the edges of a graph with their geometry. */
export class EdgeStore {
  private readonly headNodes = new NumberList(Uint32Array);
  private readonly departureBearings = new NumberList(Uint32Array);
  private readonly wayIds = new NumberList(Float64Array);
  private readonly attributeIds = new NumberList(Uint32Array);
  private readonly nameIds = new NumberList(Uint32Array);
  private readonly lengthsM = new NumberList(Float32Array);
  private readonly pointOffsets = new NumberList(Uint32Array);
  private readonly lonsE7 = new NumberList(Int32Array);
  private readonly latsE7 = new NumberList(Int32Array);
  private readonly distancesM = new NumberList(Float32Array);

  constructor() {
    this.pointOffsets.push(0);
  }

  addEdge(way: StoredWay, tailNode: number, headNode: number, line: OsmPosition[]): void {
    const distancesM = getCumulativeDistancesM(line);
    const lengthM = distancesM[line.length - 1];
    this.headNodes.push(headNode);
    this.headNodes.push(tailNode);
    this.addBearing(line[0], getPositionAtDistance(line, distancesM, BEARING_DISTANCE_M));
    this.addBearing(
      line[line.length - 1],
      getPositionAtDistance(line, distancesM, lengthM - BEARING_DISTANCE_M),
    );
    this.wayIds.push(way.wayId);
    this.attributeIds.push(way.attributeId);
    this.nameIds.push(way.nameId);
    this.lengthsM.push(lengthM);
    line.forEach(([lon, lat], index) => {
      this.lonsE7.push(Math.round(lon * E7_PER_DEGREE));
      this.latsE7.push(Math.round(lat * E7_PER_DEGREE));
      this.distancesM.push(distancesM[index]);
    });
    this.pointOffsets.push(this.lonsE7.length);
  }

  toArrays(): EdgeArrays {
    return {
      headNodes: this.headNodes.toArray(),
      departureBearings: new Uint8Array(this.departureBearings.toArray()),
      edgeWayIds: this.wayIds.toArray(),
      edgeAttributeIds: this.attributeIds.toArray(),
      edgeNameIds: this.nameIds.toArray(),
      edgeLengthsM: this.lengthsM.toArray(),
      edgePointOffsets: this.pointOffsets.toArray(),
      pointLonsE7: this.lonsE7.toArray(),
      pointLatsE7: this.latsE7.toArray(),
      pointDistancesM: this.distancesM.toArray(),
    };
  }

  private addBearing(from: OsmPosition, to: OsmPosition): void {
    this.departureBearings.push(Math.round(getBearingDeg(from, to) / DEGREES_PER_BEARING_UNIT));
  }
}
