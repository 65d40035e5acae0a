import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBox,
  interpolatePosition,
  projectOntoSegment,
} from '@fernmile/geometry';
import Flatbush from 'flatbush';

import type { OsmPosition } from '../../osmFeatures';
import { findSortedIndexes } from '../sortedArrays';
import type { NodeLine, StoredWay } from './wayStore';

/** A portage ends on the bank, up to half a river's width from the center line. */
const MAX_LANDING_DISTANCE_M = 60;

interface WaterwaySegment {
  way: StoredWay;
  /** Index of the segment's end node in the way. */
  endIndex: number;
  start: OsmPosition;
  end: OsmPosition;
}

/** Fraction along `segment` at which the line from `from` to `to` crosses it, or `null`. */
function findCrossing(segment: WaterwaySegment, from: OsmPosition, to: OsmPosition): number | null {
  const { start, end } = segment;
  const [segmentX, segmentY] = [end[0] - start[0], end[1] - start[1]];
  const [lineX, lineY] = [to[0] - from[0], to[1] - from[1]];
  const [offsetX, offsetY] = [from[0] - start[0], from[1] - start[1]];
  const determinant = segmentX * lineY - segmentY * lineX;
  const fraction = (offsetX * lineY - offsetY * lineX) / determinant;
  const lineFraction = (offsetX * segmentY - offsetY * segmentX) / determinant;
  return fraction >= 0 && fraction <= 1 && lineFraction >= 0 && lineFraction <= 1 ? fraction : null;
}

/**
 * Inserts the nodes that mappers often leave out of `waterways`: where a weir crosses, and where a
 * portage meets the water. The new nodes have negative ids.
 */
export class WaterwayNetwork {
  private readonly spatialIndex: Flatbush;
  /** Far below the negative ids that editors give to new objects. */
  private nextNodeId = Number.MIN_SAFE_INTEGER;

  /** `waterways` must not be empty. */
  constructor(private readonly waterways: readonly StoredWay[]) {
    this.spatialIndex = new Flatbush(waterways.length);
    for (const way of waterways) this.spatialIndex.add(...getBoundingBox(way.positions));
    this.spatialIndex.finish();
  }

  /** Adds a node wherever `line` crosses a waterway without sharing a node, and returns the ids. */
  insertCrossings(line: NodeLine, isExempt: (way: StoredWay) => boolean): number[] {
    const nodeIds: number[] = [];
    // In reverse, so that an insertion does not shift the segments that are still to be tested.
    for (const segment of this.findSegments(getBoundingBox(line.positions)).reverse()) {
      const endNodeIds = segment.way.nodeIds.slice(segment.endIndex - 1, segment.endIndex + 1);
      if (isExempt(segment.way) || endNodeIds.some((id) => line.nodeIds.includes(id))) continue;
      const fractions = line.positions
        .slice(1)
        .flatMap((to, index) => findCrossing(segment, line.positions[index], to) ?? []);
      if (fractions.length > 0) nodeIds.push(this.insertNode(segment, fractions[0]).nodeId);
    }
    return nodeIds;
  }

  /** A line from the given node to the nearest waterway; `null` if on one already, or too far. */
  connectLanding(nodeId: number, position: OsmPosition): NodeLine | null {
    const bbox = expandBoundingBox(getBoundingBox([position]), MAX_LANDING_DISTANCE_M);
    const segments = this.findSegments(bbox);
    const nearest = segments
      .map((segment) => ({ segment, ...projectOntoSegment(position, segment.start, segment.end) }))
      .filter(({ offsetM }) => offsetM <= MAX_LANDING_DISTANCE_M)
      .sort((first, second) => first.offsetM - second.offsetM)
      .at(0);
    if (!nearest || nearest.segment.way.nodeIds.includes(nodeId)) return null;
    const landing = this.insertNode(nearest.segment, nearest.fraction);
    return { nodeIds: [nodeId, landing.nodeId], positions: [position, landing.position] };
  }

  private findSegments(bbox: BoundingBox): WaterwaySegment[] {
    return this.spatialIndex.search(...bbox).flatMap((wayIndex) => {
      const way = this.waterways[wayIndex];
      return way.positions
        .slice(1)
        .map((end, index) => ({ way, endIndex: index + 1, start: way.positions[index], end }));
    });
  }

  private insertNode(
    { way, endIndex, start, end }: WaterwaySegment,
    fraction: number,
  ): { nodeId: number; position: OsmPosition } {
    const nodeId = this.nextNodeId++;
    const position = interpolatePosition(start, end, fraction);
    way.nodeIds.splice(endIndex, 0, nodeId);
    way.positions.splice(endIndex, 0, position);
    return { nodeId, position };
  }
}

/** The ends of `lines` that no other of the lines touches. */
export function findLooseEnds(lines: readonly NodeLine[]): [id: number, position: OsmPosition][] {
  const sortedIds = Float64Array.from(lines.flatMap((line) => line.nodeIds)).sort();
  return lines.flatMap(({ nodeIds, positions }) =>
    [0, nodeIds.length - 1]
      .filter((index) => findSortedIndexes(sortedIds, nodeIds[index]).length === 1)
      .map((index): [number, OsmPosition] => [nodeIds[index], positions[index]]),
  );
}
