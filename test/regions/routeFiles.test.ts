import { readdirSync, readFileSync } from 'node:fs';

import { importedDraftSchema } from '@fernmile/contracts';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { getTestDataPath } from '../../bench/support/inputs';
import { createInjectClient } from '../support/apiClient';
import { signInMember } from '../support/members';
import { importRealRegion } from '../support/regions';
import { saveRoute } from '../support/routeCalls';
import { createTestServer } from '../support/testServer';

const WAYPOINT_FILE_NAME = 'exp-bom-waypoint-only.gpx';
const UTRECHT_FILE_NAME = 'exp-routemaker-utrecht-gpx10.gpx';
const LENGTHS_KM_BY_FILE_NAME = {
  'exp-alltrails-rte-only.gpx': 3.2,
  'exp-brouter.gpx': 3.7,
  'exp-komoot-298km-loop.gpx': 298.4,
  'exp-mapsource-utrecht-mixed-times.gpx': 40.8,
  'exp-osmand-routed.gpx': 151.9,
  'exp-ridewithgps.gpx': 48.3,
  [UTRECHT_FILE_NAME]: 13.4,
  'exp-routeyou-waypoints-no-ele.gpx': 10.6,
  'rec-bike-loop-opentracks.gpx': 21.6,
  'rec-car-loop-etrex.gpx': 2.7,
  'rec-hike-gpsmap64s.gpx': 18.2,
  'rec-hike-multiseg-link2gps.gpx': 21.7,
  'rec-multitrack-pauses-gpx10.gpx': 13.7,
  'rec-run-garmin-connect.gpx': 12.8,
  'rec-walk-apple-watch.gpx': 0.07,
  'rec-walk-city-1hz-strava.gpx': 4.3,
  'rec-walk-loop-opentracks.gpx': 1.1,
};

let testServer, member;

beforeAll(async () => {
  testServer = await createTestServer();
  member = createInjectClient(testServer.server).withHeaders(
    (await signInMember(testServer.context)).headers,
  );
  await importRealRegion(testServer.context, 'utrecht-region');
});
afterAll(() => testServer.close());

async function uploadFile(content, activity = 'walk') {
  const client = member.withHeaders({ 'content-type': 'application/octet-stream' });
  return (await client.post(`/routes/import?activity=${activity}`, Buffer.from(content))).body;
}

function uploadTrack(fileName) {
  return uploadFile(readFileSync(getTestDataPath('tracks', fileName)));
}

it.each(
  readdirSync(getTestDataPath('tracks')).filter((fileName) => fileName !== WAYPOINT_FILE_NAME),
)('imports %s within 5 percent of its length', async (fileName) => {
  const { distanceM } = importedDraftSchema.parse(await uploadTrack(fileName));

  expect(distanceM / 1000 / LENGTHS_KM_BY_FILE_NAME[fileName]).toBeCloseTo(1, 1);
});

it('says that a file has only waypoints', async () => {
  expect((await uploadTrack(WAYPOINT_FILE_NAME)).message).toContain('only waypoints');
});

it('reports the gaps of an interrupted recording', async () => {
  expect((await uploadTrack('rec-hike-multiseg-link2gps.gpx')).gaps).toHaveLength(3);
});

it('gives a bare track street names and POIs', async () => {
  const { title, geometry } = await uploadTrack(UTRECHT_FILE_NAME);

  const { instructions, pois } = await saveRoute(member, { title, geometry });

  expect(instructions.filter(({ streetName }) => streetName).length).toBeGreaterThan(5);
  expect(pois.length).toBeGreaterThan(5);
});

it.each(['gpx', 'tcx'])(
  'imports every exported catalog route within 0.5 percent, as %s',
  async (format) => {
    const { items: routes } = (await member.get('/routes?limit=200')).body;
    const deviations = [];
    for (const { id, title, activity, distanceM } of routes) {
      const draft = await uploadFile(
        (await member.get(`/routes/${id}/export?format=${format}`)).body,
        activity,
      );
      deviations.push({ title, deviation: Math.abs(draft.distanceM / distanceM - 1) });
    }

    expect(routes.length).toBeGreaterThan(50);
    expect(deviations.filter(({ deviation }) => !(deviation < 0.005))).toEqual([]);
  },
);
