import { routeDraftSchema } from '@fernmile/contracts';
import { getDistanceM, toPosition } from '@fernmile/geometry';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { signInMember } from '../../../../../test/support/members';
import { importSampleRegion } from '../../../../../test/support/regions';
import { createTestServer } from '../../../../../test/support/testServer';
import { consumeRateLimit } from '../accounts';
import { CASINO, createPlanRequest, HARBOR, PALACE, PARIS, VICTORIA } from './testing/planRequests';

let testServer;
let guest;
let member;

beforeAll(async () => {
  testServer = await createTestServer();
  await importSampleRegion(testServer.context, 'monaco');
  await importSampleRegion(testServer.context, 'victoria');
  guest = createInjectClient(testServer.server);
  member = guest.withHeaders((await signInMember(testServer.context)).headers);
});

afterAll(() => testServer.close());

function postPlan(overrides, client = member) {
  return client.post('/routes/plan', createPlanRequest(overrides));
}

describe('POST /routes/plan', () => {
  it('returns a complete draft', async () => {
    const { status, body } = await postPlan();

    expect(status).toBe(200);
    expect(routeDraftSchema.parse(body)).toEqual(body);
  });

  it('runs from the first waypoint to the last', async () => {
    const { body } = await postPlan({ waypoints: [PALACE, HARBOR, CASINO] });

    expect(getDistanceM(body.geometry.at(0), toPosition(PALACE))).toBeLessThan(50);
    expect(getDistanceM(body.geometry.at(-1), toPosition(CASINO))).toBeLessThan(50);
  });

  it('plans in the region that covers the waypoints', async () => {
    const { body } = await postPlan({ waypoints: [VICTORIA, { lat: -4.615, lon: 55.43 }] });

    expect(body.distanceM).toBeGreaterThan(2000);
  });

  it('plans through 50 waypoints', async () => {
    const waypoints = Array.from({ length: 50 }, (_, index) => [PALACE, CASINO][index % 2]);

    expect((await postPlan({ waypoints })).body.waypoints).toHaveLength(50);
  });

  it('refuses a signed-out caller', async () => {
    expect((await postPlan({}, guest)).status).toBe(401);
  });

  it.each([
    [1, /at least 2 waypoints/],
    [51, /at most 50 waypoints/],
  ])('refuses a waypoint count of %i', async (waypointCount, expectedMessage) => {
    const { status, body } = await postPlan({ waypoints: Array(waypointCount).fill(PALACE) });

    expect(status).toBe(400);
    expect(body.message).toMatch(expectedMessage);
  });

  it.each([
    ['outside_coverage', PARIS],
    ['different_regions', VICTORIA],
    ['repeated_waypoint', CASINO],
  ])('names the waypoint and the leg of the error %s', async (code, lastWaypoint) => {
    const { status, body } = await postPlan({ waypoints: [PALACE, CASINO, lastWaypoint] });

    expect(status).toBe(422);
    expect(body).toMatchObject({ code, waypointIndex: 2, legIndex: 1 });
  });

  it('refuses the 1,201st plan of an account within a minute', async () => {
    const { id, headers } = await signInMember(testServer.context);
    const limit = { name: 'plans', maxCount: 1200, windowS: 60 };
    await consumeRateLimit(testServer.context, limit, id);
    const { RateLimitCounter } = testServer.context.database.models;
    await RateLimitCounter.update({ points: 1199 }, { where: { points: 1 } });
    const client = guest.withHeaders(headers);

    expect((await postPlan({}, client)).status).toBe(200);
    expect((await postPlan({}, client)).status).toBe(429);
  });
});

describe('POST /routes/round-trips', () => {
  const request = { activity: 'walk', start: HARBOR, distanceM: 3000, seed: 1 };

  it('returns loops that the planner reproduces from their waypoints', async () => {
    const [loop] = (await member.post('/routes/round-trips', request)).body.items;

    expect((await postPlan({ waypoints: loop.waypoints })).body.geometry).toEqual(loop.geometry);
  });

  it('refuses a start outside coverage', async () => {
    const { body } = await member.post('/routes/round-trips', { ...request, start: PARIS });

    expect(body.code).toBe('outside_coverage');
  });

  it('refuses a signed-out caller', async () => {
    expect((await guest.post('/routes/round-trips', request)).status).toBe(401);
  });
});
