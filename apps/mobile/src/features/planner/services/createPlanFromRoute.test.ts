import { planRequestSchema } from '@fernmile/contracts';
import { getDestination, getDistanceM, toPosition } from '@fernmile/geometry';

import { createPlanFromRoute } from './createPlanFromRoute';
import { getPlanRequest } from './plan';

const ORIGIN = [9.5, 47.1];

function createPlan(geometry) {
  return createPlanFromRoute({
    id: 'id',
    activity: 'cycle',
    preference: 'scenic',
    waypoints: [],
    geometry,
  });
}

it('derives a valid request from a long, winding track', () => {
  const geometry = Array.from({ length: 20_000 }, (_, index) => [
    9 + index * 2e-4,
    47 + Math.sin(index / 40) * 0.01,
  ]);

  const request = getPlanRequest(createPlan(geometry));

  expect(planRequestSchema.safeParse(request).success).toBe(true);
  expect(request.waypoints.length).toBeGreaterThan(40);
});

it('keeps the turning point of an out-and-back track', () => {
  const turningPoint = getDestination(ORIGIN, 45, 3333);

  const { waypoints } = createPlan([ORIGIN, turningPoint, getDestination(ORIGIN, 45, 700)]);

  expect(waypoints.some((waypoint) => getDistanceM(toPosition(waypoint), turningPoint) < 1)).toBe(
    true,
  );
});

it('turns a small track whose ends nearly meet into a loop of two waypoints', () => {
  const plan = createPlan([ORIGIN, getDestination(ORIGIN, 0, 50), getDestination(ORIGIN, 90, 10)]);

  expect(plan.isLoop).toBe(true);
  expect(plan.waypoints).toHaveLength(2);
});
