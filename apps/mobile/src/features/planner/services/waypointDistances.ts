import type { RouteDraft } from '@fernmile/contracts';
import {
  findSegmentIndex,
  getCumulativeDistancesM,
  getMetersPerDegreeLon,
  getPositionAtDistance,
  METERS_PER_DEGREE_LAT,
  type Position,
  projectOntoLine,
  wrapDegrees,
} from '@fernmile/geometry';

type PlannedLine = Pick<RouteDraft, 'geometry' | 'waypoints'>;

/**
 * Distance along the line of each waypoint. A line can pass a waypoint more than once, so this
 * finds the in-order assignment of waypoints to line points with the least total offset.
 */
export function getWaypointDistancesM({ geometry, waypoints }: PlannedLine): number[] {
  // `totalsM[i]` is the least total offset of the waypoints so far, using points up to `i`.
  const totalsM = new Float64Array(geometry.length);
  const bestIndexRows = waypoints.slice(1, -1).map(({ lat, lon }) => {
    const metersPerDegreeLon = getMetersPerDegreeLon(lat);
    const bestIndexes = new Uint32Array(geometry.length);
    let bestIndex = 0;
    let bestTotalM = Infinity;
    for (let index = 0; index < geometry.length; index++) {
      const eastM = wrapDegrees(geometry[index][0] - lon) * metersPerDegreeLon;
      const northM = (geometry[index][1] - lat) * METERS_PER_DEGREE_LAT;
      const totalM = totalsM[index] + Math.sqrt(eastM * eastM + northM * northM);
      if (totalM < bestTotalM) {
        bestTotalM = totalM;
        bestIndex = index;
      }
      totalsM[index] = bestTotalM;
      bestIndexes[index] = bestIndex;
    }
    return bestIndexes;
  });

  const pointIndexes = [geometry.length - 1];
  for (const bestIndexes of bestIndexRows.toReversed()) {
    pointIndexes.unshift(bestIndexes[pointIndexes[0]]);
  }
  const distancesM = getCumulativeDistancesM(geometry);
  return [0, ...pointIndexes.map((index) => distancesM[index])];
}

/** The line's nearest point to `position`, and its leg. Leg `i` starts at waypoint `i`. */
export function locateOnLine(
  line: PlannedLine,
  position: Position,
): { legIndex: number; position: Position } {
  const distancesM = getCumulativeDistancesM(line.geometry);
  const { distanceAlongM } = projectOntoLine(position, line.geometry, distancesM);
  return {
    legIndex: findSegmentIndex(getWaypointDistancesM(line), distanceAlongM),
    position: getPositionAtDistance(line.geometry, distancesM, distanceAlongM),
  };
}
