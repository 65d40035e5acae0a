import { DEFAULT_IMPORT_TITLE, importedDraftSchema } from '@fernmile/contracts';
import { expect, it } from 'vitest';

const SEGMENTS = [
  '<trkseg><trkpt lat="47" lon="9"/><trkpt lat="47.001" lon="9"/></trkseg>',
  '<trkseg><trkpt lat="47.01" lon="9"/><trkpt lat="47.011" lon="9"/></trkseg>',
];

function uploadTrack(client, trackContent) {
  return client
    .withHeaders({ 'content-type': 'application/octet-stream' })
    .post('/routes/import?activity=walk', Buffer.from(`<gpx><trk>${trackContent}</trk></gpx>`));
}

export function defineRouteFileCases({ visitor, signIn }) {
  it('refuses an import without a member', async () => {
    expect((await uploadTrack(visitor, SEGMENTS[0])).status).toBe(401);
  });

  it('gives a track without a name the default title', async () => {
    const { body } = await uploadTrack(await signIn(), SEGMENTS[0]);

    expect(importedDraftSchema.parse(body).title).toBe(DEFAULT_IMPORT_TITLE);
  });

  it('locates a gap and counts it in the distance', async () => {
    const { body } = await uploadTrack(await signIn(), SEGMENTS.join(''));

    expect(body).toMatchObject({ distanceM: 1223, gaps: [{ atDistanceM: 111, lengthM: 1001 }] });
  });

  it('gives the reason for refusing a file', async () => {
    expect(await uploadTrack(await signIn(), '')).toMatchObject({
      status: 422,
      body: { code: 'invalid_file', reason: 'no_line' },
    });
  });
}
