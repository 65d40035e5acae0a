import { readFileSync } from 'node:fs';

import { prepareGuidanceRoute, replayFixes, reverseRoute } from '@fernmile/guidance-engine';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { CONTINUOUS_RECORDING_NAMES, replayRecording } from '../../bench/guidance/recordings';
import { getTestDataPath } from '../../bench/support/inputs';
import { readFixesFile } from '../../dev/scripts/replay-input/inputFiles';
import { simulateTrace } from '../../packages/guidance-engine/src/testing/simulateTrace';
import { createInjectClient } from '../support/apiClient';
import { signInMember } from '../support/members';
import { importRealRegion } from '../support/regions';
import { saveRoute } from '../support/routeCalls';
import { createTestServer } from '../support/testServer';

const MAX_REMAINING_AT_ARRIVAL_M = 50;
const NOISY_RIDE = { speedKmh: 12, noiseM: 4 };

let testServer, member;

beforeAll(async () => {
  testServer = await createTestServer();
  const { headers } = await signInMember(testServer.context);
  member = createInjectClient(testServer.server).withHeaders(headers);
});
afterAll(() => testServer.close());

/** Describes what went wrong on a trip along `fixes`. Empty for a clean trip to the end. */
function listTripFaults(route, fixes) {
  const steps = replayFixes(prepareGuidanceRoute(route), fixes);
  const faults = steps.flatMap(({ progressM, announcements }) =>
    announcements
      .filter(({ announcementType }) => !['instruction', 'hazard'].includes(announcementType))
      .map(({ announcementType }) => `${announcementType} at ${Math.round(progressM)} m`),
  );
  const arrival = steps.find(({ status }) => status === 'finished');
  if (!arrival) return [...faults, 'no arrival'];
  const remainingM = fixes.at(-1).traveledM - arrival.fix.traveledM;
  return remainingM > MAX_REMAINING_AT_ARRIVAL_M
    ? [...faults, `arrival ${remainingM} m early`]
    : faults;
}

describe('Liechtenstein catalog', () => {
  let routes;

  beforeAll(async () => {
    await importRealRegion(testServer.context, 'liechtenstein');
    const routeRows = await testServer.context.database.models.Route.findAll({
      attributes: ['id'],
      order: ['title'],
    });
    routes = await Promise.all(
      routeRows.map(async ({ id }) => (await member.get(`/routes/${id}`)).body),
    );
  });

  it.each([
    ['forward', (route) => route],
    ['in reverse', reverseRoute],
  ])(
    'guides every route %s to its end, with 4 m of noise and no warning',
    (_direction, orientRoute) => {
      const faults = routes.flatMap((route, index) => {
        const orientedRoute = orientRoute(route);
        const fixes = simulateTrace(orientedRoute.geometry, { ...NOISY_RIDE, seed: index + 1 });
        return listTripFaults(orientedRoute, fixes).map((fault) => `${route.title}: ${fault}`);
      });

      expect(routes.length).toBeGreaterThanOrEqual(100);
      expect(faults).toEqual([]);
    },
  );
});

it.each(CONTINUOUS_RECORDING_NAMES)(
  'guides %s to the end of its own simplified line',
  async (recordingName) => {
    const { remainingAtArrivalM, alarmCount } = await replayRecording(recordingName);

    expect(remainingAtArrivalM).toBeLessThan(MAX_REMAINING_AT_ARRIVAL_M);
    expect(alarmCount).toBe(0);
  },
);

it('guides the imported Utrecht walk to its end, with street names', async () => {
  const filePath = getTestDataPath('tracks', 'exp-routemaker-utrecht-gpx10.gpx');
  await importRealRegion(testServer.context, 'utrecht');
  const uploadClient = member.withHeaders({ 'content-type': 'application/octet-stream' });
  const { title, geometry } = (
    await uploadClient.post('/routes/import?activity=walk', readFileSync(filePath))
  ).body;
  const route = await saveRoute(member, { title, geometry });
  const fileLine = (await readFixesFile(filePath, 1)).map(({ lon, lat }) => [lon, lat]);

  const faults = listTripFaults(route, simulateTrace(fileLine, { speedKmh: 5, noiseM: 4 }));

  expect(route.instructions.filter(({ streetName }) => streetName).length).toBeGreaterThan(5);
  expect(faults).toEqual([]);
});
