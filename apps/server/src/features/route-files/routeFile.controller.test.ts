import { importedDraftSchema, MAX_IMPORT_BYTES, MAX_IMPORT_POINT_COUNT } from '@fernmile/contracts';
import { SaxesParser } from 'saxes';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { insertRoute } from '../../../../../test/support/insertRoute';
import { insertShareLink, signInMember } from '../../../../../test/support/members';
import { importSampleRegion } from '../../../../../test/support/regions';
import { MONACO_WAYPOINTS, saveRoute } from '../../../../../test/support/routeCalls';
import { createTestServer } from '../../../../../test/support/testServer';
import { buildGpx, buildKml, POINTS, TITLE } from './testing/sampleFiles';

const POI = {
  id: 'n1',
  name: 'Fish & <Chips>',
  category: 'hospitality',
  subtype: 'fast_food',
  lat: 47.14,
  lon: 9.52,
  distanceAlongM: 0,
};

let testServer, database, visitor, member;

beforeAll(async () => {
  testServer = await createTestServer();
  database = testServer.context.database;
  visitor = createInjectClient(testServer.server);
  member = visitor.withHeaders((await signInMember(testServer.context)).headers);
  await importSampleRegion(testServer.context);
});
afterAll(() => testServer.close());

function uploadFile(content, contentType = 'application/octet-stream') {
  return member
    .withHeaders({ 'content-type': contentType })
    .post('/routes/import?activity=walk', Buffer.from(content));
}

async function exportRoute(format, overrides) {
  const { id } = await insertRoute(database, overrides);
  return visitor.get(`/routes/${id}/export?format=${format}`);
}

/** The distinct element names of a well-formed document, in document order. */
function listElementNames(xmlText) {
  const names = new Set();
  const parser = new SaxesParser({ xmlns: true });
  parser.on('opentag', ({ name }) => names.add(name));
  parser.write(xmlText).close();
  return [...names].join(' ');
}

describe('POST /routes/import', () => {
  it("keeps the user's own line outside the imported regions", async () => {
    const { body } = await uploadFile(buildGpx());

    expect(importedDraftSchema.parse(body)).toMatchObject({
      title: TITLE,
      geometry: POINTS,
      gaps: [],
    });
  });

  it.each(['application/gpx+xml', 'text/plain', 'application/json'])(
    'reads a file labeled %s',
    async (contentType) => {
      expect((await uploadFile(buildGpx(), contentType)).status).toBe(200);
    },
  );

  it('refuses a file over 10 MB and names the limit', async () => {
    expect(await uploadFile(Buffer.alloc(MAX_IMPORT_BYTES + 1))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('10 MB') },
    });
  });

  // A worker that reached its heap limit would give another message.
  it.each([
    [
      '100,000 points',
      () => buildGpx(`<trk>${'<trkpt lat="1" lon="1"/>'.repeat(MAX_IMPORT_POINT_COUNT + 1)}</trk>`),
    ],
    [
      '100,000 points',
      () =>
        buildKml(`<LineString><coordinates>${'1,1 '.repeat(2_400_000)}</coordinates></LineString>`),
    ],
    ['nested', () => buildGpx('<a>'.repeat(3_000_000))],
    ['attributes', () => buildGpx(`<a ${'b="" '.repeat(1_900_000)}/>`)],
    [
      'entity declarations',
      () => '<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]><gpx>&b;</gpx>',
    ],
  ])('refuses an oversized structure within its memory cap: %s', async (cause, buildContent) => {
    expect(await uploadFile(buildContent())).toMatchObject({
      status: 422,
      body: { code: 'invalid_file', message: expect.stringContaining(cause) },
    });
  });
});

describe.each(['gpx', 'tcx'])('GET /routes/:id/export?format=%s', (format) => {
  it('imports again with the same length and streets', async () => {
    const route = await saveRoute(member, { geometry: undefined, waypoints: MONACO_WAYPOINTS });
    const listStreets = ({ instructions }) => instructions.map(({ streetName }) => streetName);

    const { body: draft } = await uploadFile(
      (await member.get(`/routes/${route.id}/export?format=${format}`)).body,
    );

    expect(Math.abs(draft.distanceM / route.distanceM - 1)).toBeLessThan(0.005);
    expect(listStreets(draft)).toEqual(listStreets(route));
  });

  it('keeps markup in a title as text', async () => {
    const title = `</name>]]> &amp; "Tom's" <b>🚲`;

    const { body } = await exportRoute(format, { title });

    expect((await uploadFile(body)).body.title).toBe(title);
  });

  it('omits unknown elevation', async () => {
    const geometry = [
      [9.5, 47.1, null],
      [9.6, 47.1, null],
    ];

    expect((await exportRoute(format, { geometry })).body).not.toMatch(/<ele>|<AltitudeMeters>/);
  });
});

describe('GET /routes/:id/export', () => {
  it('writes GPX in the order of the schema, without extensions', async () => {
    const { body } = await exportRoute('gpx', { description: 'Steep\u000b', pois: [POI] });

    expect(listElementNames(body)).toBe(
      'gpx metadata name desc author copyright license wpt type trk trkseg trkpt ele',
    );
  });

  it('writes POIs as GPX waypoints', async () => {
    const { body } = await exportRoute('gpx', { pois: [POI] });

    expect(body).toContain(
      '<wpt lat="47.1400000" lon="9.5200000"><name>Fish &amp; &lt;Chips&gt;</name>',
    );
  });

  it('writes coordinates that the GPX schema accepts', async () => {
    const { body } = await exportRoute('gpx', {
      geometry: [
        [179.99, 0, null],
        [180, 1e-7, null],
      ],
    });

    expect(body).toContain('<trkpt lat="0.0000001" lon="-180.0000000">');
  });

  it('puts each TCX turn at the time and position of a trackpoint', async () => {
    const { body } = await exportRoute('tcx');

    const [, timeAndPosition] = /<Name>Schlossweg<\/Name>(.*)<PointType>Right</.exec(body);
    expect(body).toContain(
      `<Trackpoint>${timeAndPosition}<AltitudeMeters>455.0</AltitudeMeters><DistanceMeters>1000.0<`,
    );
  });

  it('names a TCX turn at a numbered junction by its numbers', async () => {
    const turn = {
      index: 0,
      type: 'right',
      text: 'At 52 turn right, toward 47',
      atDistanceM: 1000,
    };

    const { body } = await exportRoute('tcx', {
      instructions: [{ ...turn, streetName: 'Schlossweg', nodeRef: '52', nextNodeRef: '47' }],
    });

    expect(body).toContain('<CoursePoint><Name>52 to 47</Name>');
  });

  it('limits the TCX course name to 15 characters', async () => {
    expect((await exportRoute('tcx', { title: 'Liechtensteiner Panoramaweg' })).body).toContain(
      '<Name>Liechtensteiner</Name>',
    );
  });

  it.each([
    ['../../a "b"\r\nc', 'filename="a b c.gpx"'],
    ['???', 'filename="route.gpx"'],
    ['東京 walk', "filename*=UTF-8''%E6%9D%B1%E4%BA%AC%20walk.gpx"],
  ])('makes a safe file name from the title %j', async (title, expectedParameter) => {
    expect((await exportRoute('gpx', { title })).headers['content-disposition']).toContain(
      expectedParameter,
    );
  });

  it('gives a shared route only to a holder of its link', async () => {
    const { id } = await insertRoute(database, { visibility: 'shared' });
    const token = await insertShareLink(database, id);

    expect((await visitor.get(`/routes/${id}/export`)).status).toBe(404);
    expect((await visitor.get(`/routes/${id}/export?shareToken=${token}`)).status).toBe(200);
  });
});
