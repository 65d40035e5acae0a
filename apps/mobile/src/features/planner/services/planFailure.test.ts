import { ApiError } from '../../../shared/api';
import { EMPTY_PLAN } from './plan';
import { describePlanFailure } from './planFailure';

const LOOP = { ...EMPTY_PLAN, activity: 'kayak', waypoints: [{}, {}, {}], isLoop: true };

it.each([
  [
    'no_way_nearby',
    { legIndex: 0, waypointIndex: 0 },
    'Waypoint 1 is more than 1 km from a navigable waterway',
  ],
  ['no_connection', { legIndex: 2 }, 'connects waypoints 3 and 1'],
  [
    'different_regions',
    { legIndex: 1, waypointIndex: 2 },
    'Waypoints 2 and 3 are in different map regions',
  ],
  [
    'repeated_waypoint',
    { legIndex: 0, waypointIndex: 1 },
    'Waypoints 1 and 2 are in the same place',
  ],
  ['unreachable', {}, 'No connection'],
])('explains %s', (code, details, expectedText) => {
  expect(describePlanFailure(new ApiError(code, '', details), LOOP).reason).toContain(expectedText);
});

it("blames the last waypoint, and not the start, for a loop's closing leg", () => {
  const error = new ApiError('no_connection', '', { legIndex: 2 });

  expect(describePlanFailure(error, LOOP).waypointIndex).toBe(2);
});
