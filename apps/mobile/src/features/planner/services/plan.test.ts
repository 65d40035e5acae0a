import { toLatLon, toPosition } from '@fernmile/geometry';

import {
  addWaypoint,
  EMPTY_PLAN,
  listVisitedWaypoints,
  removeWaypoint,
  reversePlan,
  splitVisitedWaypoints,
  swapWithNextWaypoint,
} from './plan';

const [A, B, C] = [
  [9, 47],
  [9, 48],
  [10, 48],
];
const BESIDE_FIRST_LEG = [8.9, 47.5];

const createPlan = (...positions) => ({
  ...EMPTY_PLAN,
  ...splitVisitedWaypoints(positions.map(toLatLon)),
});
const listPositions = (plan) => listVisitedWaypoints(plan).map(toPosition);

it('extends a line at its finish', () => {
  const plan = addWaypoint(createPlan(A, B), BESIDE_FIRST_LEG);

  expect(listPositions(plan)).toEqual([A, B, BESIDE_FIRST_LEG]);
});

it('extends a loop in the leg with the shortest detour', () => {
  const plan = addWaypoint(createPlan(A, B, C, A), BESIDE_FIRST_LEG);

  expect(listPositions(plan)).toEqual([A, BESIDE_FIRST_LEG, B, C, A]);
});

it('reverses a line', () => {
  expect(listPositions(reversePlan(createPlan(A, B, C)))).toEqual([C, B, A]);
});

it('keeps the start of a reversed loop', () => {
  expect(listPositions(reversePlan(createPlan(A, B, C, A)))).toEqual([A, C, B, A]);
});

it('starts a loop at its second waypoint when the first is removed', () => {
  expect(listPositions(removeWaypoint(createPlan(A, B, C, A), 0))).toEqual([B, C, B]);
});

it('opens a loop that has one waypoint left', () => {
  expect(listPositions(removeWaypoint(createPlan(A, B, A), 1))).toEqual([A]);
});

it('swaps a waypoint with the next', () => {
  expect(listPositions(swapWithNextWaypoint(createPlan(A, B, C), 1))).toEqual([A, C, B]);
});
