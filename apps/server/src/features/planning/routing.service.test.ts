import { rm, writeFile } from 'node:fs/promises';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestContext } from '../../../../../test/support/testServer';
import { createRoutingService } from './routing.service';
import { DRAWN_REQUEST, publishDrawnRegion } from './testing/drawnRegion';
import { PARIS } from './testing/planRequests';

let context;
let service;

beforeAll(async () => {
  context = await createTestContext();
  service = createRoutingService(context);
});

beforeEach(removeRegions);

afterAll(async () => {
  await service.close();
  await context.close();
});

async function removeRegions() {
  await context.database.models.Region.destroy({ where: {} });
}

describe('planRoute', () => {
  it('follows a re-import', async () => {
    await publishDrawnRegion(context, ['AB']);
    await service.planRoute(DRAWN_REQUEST);
    await publishDrawnRegion(context, ['ACDB']);

    expect((await service.planRoute(DRAWN_REQUEST)).distanceM).toBe(300);
  });

  it('follows the removal of a region', async () => {
    await publishDrawnRegion(context, ['AB']);
    await service.planRoute(DRAWN_REQUEST);
    await removeRegions();

    await expect(service.planRoute(DRAWN_REQUEST)).rejects.toMatchObject({
      code: 'outside_coverage',
    });
  });

  it('tries an overlapping region when the latest has no connection', async () => {
    await publishDrawnRegion(context, ['AB'], 'Connected');
    await publishDrawnRegion(context, ['AC', 'BD'], 'Disconnected');

    expect((await service.planRoute(DRAWN_REQUEST)).distanceM).toBe(200);
  });

  it('reports a leg without a connection as status 422', async () => {
    await publishDrawnRegion(context, ['AC', 'BD']);

    await expect(service.planRoute(DRAWN_REQUEST)).rejects.toMatchObject({
      code: 'no_connection',
      statusCode: 422,
      details: { legIndex: 0 },
    });
  });

  it('refuses a graph file in an older format, and names the fix', async () => {
    await writeFile(await publishDrawnRegion(context, ['AB']), 'fernmile-graph 0', { flag: 'r+' });

    await expect(service.planRoute(DRAWN_REQUEST)).rejects.toThrow(
      /"Drawn".*format.*import-region/,
    );
  });

  it('reports a missing graph file', async () => {
    await rm(await publishDrawnRegion(context, ['AB']));

    await expect(service.planRoute(DRAWN_REQUEST)).rejects.toThrow(/missing from DATA_DIRECTORY/);
  });
});

describe('matchLine', () => {
  const geometry = [...DRAWN_REQUEST.waypoints, PARIS].map(({ lat, lon }) => [lon, lat, null]);

  it('keeps the line when no region is imported', async () => {
    expect((await service.matchLine({ activity: 'walk', geometry })).geometry).toEqual(geometry);
  });

  it('matches the covered part of a line that leaves the region', async () => {
    await publishDrawnRegion(context, ['AB']);

    const draft = await service.matchLine({ activity: 'walk', geometry });

    expect(draft.instructions[0].streetName).toBe('AB');
    expect(draft.geometry.at(-1)).toEqual(geometry.at(-1));
  });
});
