import { getDestination, toLatLon } from '@fernmile/geometry';

import { getWaypointDistancesM, locateOnLine } from './waypointDistances';

const getPosition = (northM, eastM = 0) =>
  getDestination(getDestination([9.5, 47.1], 0, northM), 90, eastM);

// Out to 2,000 m and back. The third waypoint is on the way back, but nearer to the way out.
const OUT_AND_BACK = {
  geometry: [
    getPosition(0),
    getPosition(1000),
    getPosition(2000),
    getPosition(1000, 10),
    getPosition(0, 10),
  ],
  waypoints: [getPosition(0), getPosition(2000), getPosition(1000, 2), getPosition(0, 10)].map(
    toLatLon,
  ),
};

it('assigns each waypoint to the pass that visits it in order', () => {
  expect(getWaypointDistancesM(OUT_AND_BACK).map(Math.round)).toEqual([0, 2000, 3000, 4000]);
});

it.each([
  [getPosition(500, -5), 0],
  [getPosition(1500, 15), 1],
  [getPosition(500, 15), 2],
])('finds that %j is beside leg %i', (position, expectedLegIndex) => {
  expect(locateOnLine(OUT_AND_BACK, position).legIndex).toBe(expectedLegIndex);
});
