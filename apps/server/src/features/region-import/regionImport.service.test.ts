import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createInjectClient } from '../../../../../test/support/apiClient';
import { signInMember } from '../../../../../test/support/members';
import { importExtract, removeAllRegions } from '../../../../../test/support/regions';
import { buildTrailExtract, writeExtract } from '../../../../../test/support/regionsExtract';
import { lockTable } from '../../../../../test/support/tableLock';
import { createTestContext, createTestServer } from '../../../../../test/support/testServer';
import { createStagingArea } from './importFiles';

let testServer, context, client;

beforeAll(async () => {
  testServer = await createTestServer();
  context = testServer.context;
  client = createInjectClient(testServer.server).withHeaders((await signInMember(context)).headers);
});
afterEach(() => removeAllRegions(context));
afterAll(() => testServer.close());

function importTrail(trailOptions, importOptions) {
  return importExtract(context, writeExtract(buildTrailExtract(trailOptions)), importOptions);
}

function listRegionDirectories() {
  return readdirSync(path.join(context.config.dataDirectory, 'regions'));
}

async function readPublicState() {
  return {
    regions: (await client.get('/regions')).body,
    routes: (await client.get('/routes')).body,
  };
}

function planAlongTrail(lon) {
  const waypoints = [
    { lat: 50.02, lon },
    { lat: 50.05, lon },
  ];
  return client.post('/routes/plan', { activity: 'walk', preference: 'scenic', waypoints });
}

describe('replacing a region', () => {
  it('makes a running server plan on the new data', async () => {
    await importTrail({ lon: 10 });
    await planAlongTrail(10);

    await importTrail({ lon: 11 });

    expect((await planAlongTrail(11)).status).toBe(200);
    expect((await planAlongTrail(10)).body.code).toBe('outside_coverage');
  });

  it('serves the previous data until it commits', async () => {
    await importTrail();
    const previousState = await readPublicState();
    const lock = await lockTable(context.database, 'catalog_entries');
    const runningImport = importTrail({ name: 'Valley Trail', lon: 11 });
    await lock.waitForBlockedWriter();

    const [state, plan] = [await readPublicState(), await planAlongTrail(10)];
    await lock.release();
    await runningImport;

    expect(state).toEqual(previousState);
    expect(plan.status).toBe(200);
  });

  it('leaves one region and one directory after concurrent imports', async () => {
    await Promise.all([importTrail(), importTrail()]);

    expect((await readPublicState()).regions.items).toHaveLength(1);
    expect(listRegionDirectories()).toHaveLength(1);
  });
});

describe('a failed import', () => {
  const throwError = () => {
    throw new Error('Injected failure');
  };

  function importNonPbfFile() {
    const filePath = writeExtract();
    writeFileSync(filePath, 'Not found');
    return importExtract(context, filePath);
  }

  function importWithFailingDatabase() {
    const spy = vi
      .spyOn(context.database.models.RouteContent, 'update')
      .mockImplementation(throwError);
    onTestFinished(() => spy.mockRestore());
    return importTrail({ lon: 11 });
  }

  it.each([
    ['a file that is not PBF', importNonPbfFile],
    ['an extract without ways', () => importExtract(context, writeExtract())],
    [
      'unreadable elevation',
      () => importTrail({}, { elevationSource: { getElevationM: throwError } }),
    ],
    ['a database error in its last step', importWithFailingDatabase],
  ])('changes nothing after %s', async (_cause, runImport) => {
    await importTrail();
    const [previousState, previousDirectories] = [await readPublicState(), listRegionDirectories()];

    await expect(runImport()).rejects.toThrow();

    expect(await readPublicState()).toEqual(previousState);
    expect(listRegionDirectories()).toEqual(previousDirectories);
  });
});

describe('derived files', () => {
  it('deletes what an interrupted import left', async () => {
    await createStagingArea(context);

    await importTrail();

    expect(listRegionDirectories()).toHaveLength(1);
  });

  it('keeps the files of another database in the same data directory', async () => {
    const otherContext = await createTestContext();
    const sharingContext = { ...otherContext, config: context.config };
    onTestFinished(() => removeAllRegions(sharingContext).finally(otherContext.close));
    await importExtract(sharingContext, writeExtract(buildTrailExtract()));

    await importTrail();

    expect(listRegionDirectories()).toHaveLength(2);
  });

  it('deletes the files of a removed region', async () => {
    await importTrail();

    await removeAllRegions(context);

    expect(listRegionDirectories()).toEqual([]);
  });
});

describe('GET /regions', () => {
  async function importTrailWithWay(tags, position, trailOptions) {
    const extract = buildTrailExtract(trailOptions);
    extract.nodes.push({ id: 99, position });
    extract.ways.push({ id: 99, tags, nodeIds: [1, 99] });
    await importExtract(context, writeExtract(extract));
    return (await client.get('/regions')).body.items[0];
  }

  it('does not count a ferry route as coverage', async () => {
    const { bbox } = await importTrailWithWay({ route: 'ferry' }, [10.5, 50]);

    expect(bbox[2]).toBeLessThan(10.02);
  });

  it('gives a region across the antimeridian a narrow box', async () => {
    const { bbox } = await importTrailWithWay({ highway: 'path' }, [-179.99, 50.01], {
      lon: 179.99,
    });

    expect([bbox[0], bbox[2]]).toEqual([expect.closeTo(180, 1), expect.closeTo(-180, 1)]);
  });

  it('pages in name order', async () => {
    await importTrail({}, { name: 'Zürich' });
    await importTrail({}, { name: 'Aargau' });

    const firstPage = (await client.get('/regions?limit=1')).body;
    const secondPage = (await client.get(`/regions?limit=1&cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{ name: 'Aargau' }]);
    expect(secondPage).toMatchObject({ items: [{ name: 'Zürich' }], nextCursor: null });
  });
});
