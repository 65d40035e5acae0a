import { loadGraphFile } from '@fernmile/routing-engine';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';

import { RoutingScheduler } from './routingScheduler';
import { createDrawnGraphFile, DRAWN_REQUEST } from './testing/drawnRegion';
import { WorkerPool } from './workerPool';

const bytes = createDrawnGraphFile(['ACDB']);
const buffer = new SharedArrayBuffer(bytes.length);
new Uint8Array(buffer).set(bytes);
const graph = { file: { importId: 'drawn', buffer }, network: loadGraphFile(buffer) };

// With these limits, every graph counts as large and every search as long.
const scheduler = new RoutingScheduler(1e6, { maxSmallGraphEdgeCount: 0, maxEventLoopWork: 0 });
const runTask = vi.spyOn(WorkerPool.prototype, 'runTask');

beforeEach(() => {
  runTask.mockClear();
});
afterAll(() => scheduler.close());

it('answers on a large graph while the customization is still running', async () => {
  runTask.mockReturnValueOnce(new Promise(() => undefined));

  await expect(
    scheduler.findLegs(graph, { ...DRAWN_REQUEST, activity: 'cycle' }),
  ).resolves.toHaveLength(1);
  expect(runTask.mock.calls.map(([taskName]) => taskName)).toEqual(['customizeMetric', 'findLegs']);
});

it('shares the customized metric with the worker that runs a long search', async () => {
  await vi.waitFor(async () => {
    await scheduler.findLegs(graph, DRAWN_REQUEST);

    const [, { metrics }] = runTask.mock.lastCall;
    expect(metrics.scenic.forward.weights.buffer).toBeInstanceOf(SharedArrayBuffer);
  }, 30_000);
});

it('keeps the code and details of an error from a worker', async () => {
  await expect(
    scheduler.findLegs(graph, { ...DRAWN_REQUEST, activity: 'boat' }),
  ).rejects.toMatchObject({
    code: 'no_way_nearby',
    details: { waypointIndex: 0, legIndex: 0 },
  });
});
