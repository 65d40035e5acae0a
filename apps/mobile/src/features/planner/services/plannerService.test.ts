import { MAX_WAYPOINT_COUNT } from '@fernmile/contracts';
import { createFakeDevice } from '@fernmile/fakes/src/createFakeDevice';

import { createToastStore } from '../../../shared/store/toastStore';
import { addWaypoint, toggleLoop } from './plan';
import { createPlannerService } from './plannerService';

let context;
let service;

beforeEach(() => {
  context = { dependencies: createFakeDevice(), toastStore: createToastStore() };
  service = createPlannerService(context);
});

const getPlan = () => service.historyStore.getState().plan;

function addWaypoints(count) {
  for (let index = 0; index < count; index++) {
    service.editPlan((plan) => addWaypoint(plan, [plan.waypoints.length, 47]));
  }
}

it('redoes an undone edit', () => {
  addWaypoints(2);
  service.undoEdit();

  service.redoEdit();

  expect(getPlan().waypoints).toHaveLength(2);
});

it('drops the undone edits at a new edit', () => {
  addWaypoints(3);
  service.undoEdit();
  service.editPlan(toggleLoop);

  service.redoEdit();

  expect(getPlan().waypoints).toHaveLength(2);
});

it('records no undo step for an edit that changes nothing', () => {
  service.editPlan((plan) => ({ ...plan }));

  expect(service.historyStore.getState().undoStack).toEqual([]);
});

it('refuses a waypoint above the limit, with a message', () => {
  addWaypoints(MAX_WAYPOINT_COUNT + 1);

  expect(getPlan().waypoints).toHaveLength(MAX_WAYPOINT_COUNT);
  expect(context.toastStore.getState().message).toBe('A route can have up to 50 waypoints');
});

it("counts a loop's return to its start toward the limit", () => {
  addWaypoints(MAX_WAYPOINT_COUNT);

  service.editPlan(toggleLoop);

  expect(getPlan().isLoop).toBe(false);
});

it('stores no waypoint after sign-out, not even in the history', async () => {
  addWaypoints(2);

  await service.clearAccountData('signed_out');

  expect(await context.dependencies.keyValueStore.getItem('planner')).not.toContain('"lat"');
});
