import { type BoundingBox, containsPosition, getBoundingBox } from '@fernmile/geometry';
import type {
  OsmGeometryLookup,
  OsmPosition,
  OsmRelation,
  OsmRing,
  OsmWayGeometry,
} from '@fernmile/routing-engine';

const MIN_RING_NODE_COUNT = 4;

/** A way, or joined ways, with a position for every node. */
type CompleteLine = OsmRing;

function isComplete(way: OsmWayGeometry | null): way is CompleteLine {
  return way !== null && way.nodeIds.length >= 2 && !way.positions.includes(null);
}

function getLastNodeId({ nodeIds }: OsmWayGeometry): number {
  return nodeIds[nodeIds.length - 1];
}

function isClosed(way: OsmWayGeometry): boolean {
  return way.nodeIds.length >= MIN_RING_NODE_COUNT && way.nodeIds[0] === getLastNodeId(way);
}

export function isRing(way: OsmWayGeometry): way is OsmRing {
  return isClosed(way) && isComplete(way);
}

function appendWay(line: CompleteLine, way: CompleteLine): void {
  const isForward = way.nodeIds[0] === getLastNodeId(line);
  for (let step = 1; step < way.nodeIds.length; step++) {
    const index = isForward ? step : way.nodeIds.length - 1 - step;
    line.nodeIds.push(way.nodeIds[index]);
    line.positions.push(way.positions[index]);
  }
}

/** Joins ways end to end, in any order and direction, and discards the chains that stay open. */
function joinRings(ways: CompleteLine[]): OsmRing[] {
  const rings = ways.filter(isClosed);
  const unusedWays = new Set(ways.filter((way) => !isClosed(way)));
  const waysByEndNode = new Map<number, CompleteLine[]>();
  for (const way of unusedWays) {
    for (const nodeId of [way.nodeIds[0], getLastNodeId(way)]) {
      waysByEndNode.set(nodeId, [...(waysByEndNode.get(nodeId) ?? []), way]);
    }
  }
  for (const firstWay of unusedWays) {
    const line = { nodeIds: [firstWay.nodeIds[0]], positions: [firstWay.positions[0]] };
    let nextWay: CompleteLine | undefined = firstWay;
    while (nextWay && !isClosed(line)) {
      unusedWays.delete(nextWay);
      appendWay(line, nextWay);
      nextWay = waysByEndNode.get(getLastNodeId(line))?.find((way) => unusedWays.has(way));
    }
    if (isClosed(line)) rings.push(line);
  }
  return rings;
}

/** Ray casting with the even-odd rule. */
function isInsideRing([lon, lat]: OsmPosition, { positions }: OsmRing): boolean {
  let isInside = false;
  for (let index = 1; index < positions.length; index++) {
    const from = positions[index - 1];
    const to = positions[index];
    if (from[1] > lat === to[1] > lat) continue;
    const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}

/** Tests two nodes, because a hole may touch its outer ring in one. */
function containsHole(outerRing: OsmRing, hole: OsmRing): boolean {
  return hole.positions.slice(0, 2).some((position) => isInsideRing(position, outerRing));
}

function getLatSpanDeg([, south, , north]: BoundingBox): number {
  return north - south;
}

function findRings(relation: OsmRelation, roles: string[], geometry: OsmGeometryLookup): OsmRing[] {
  const members = relation.members.filter(
    ({ type, role }) => type === 'way' && roles.includes(role),
  );
  const wayIds = new Set(members.map(({ id }) => id));
  return joinRings([...wayIds].map((wayId) => geometry.findWayGeometry(wayId)).filter(isComplete));
}

/** The polygons whose outer ring the extract contains whole, each followed by its holes. */
export function assemblePolygons(relation: OsmRelation, geometry: OsmGeometryLookup): OsmRing[][] {
  // Smallest first, so that a hole goes to the innermost of nested outer rings.
  const polygons = findRings(relation, ['outer', ''], geometry)
    .map((ring) => ({ rings: [ring], bbox: getBoundingBox(ring.positions) }))
    .sort((first, second) => getLatSpanDeg(first.bbox) - getLatSpanDeg(second.bbox));
  if (polygons.length === 0) return [];
  for (const hole of findRings(relation, ['inner'], geometry)) {
    const enclosingPolygons = polygons.filter(({ bbox }) =>
      hole.positions.every((position) => containsPosition(bbox, position)),
    );
    // The largest needs no test, which for a sea with thousands of islands would take seconds.
    const polygon = enclosingPolygons.find(
      ({ rings }, index) => index === enclosingPolygons.length - 1 || containsHole(rings[0], hole),
    );
    polygon?.rings.push(hole);
  }
  return polygons.map(({ rings }) => rings);
}
