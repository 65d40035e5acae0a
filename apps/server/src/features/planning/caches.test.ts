import { describe, expect, it, vi } from 'vitest';

import { addLegCache } from './legCache';
import { MetricCache } from './metricCache';

describe('MetricCache', () => {
  const arcs = { neighbors: new Uint32Array(100) };
  const hierarchy = { forwardArcs: arcs, backwardArcs: arcs };
  const METRIC_BYTES = 1600;

  function createCache(maxBytes) {
    const customizeMetric = vi.fn(async () => ({}));
    return { cache: new MetricCache(maxBytes, customizeMetric), customizeMetric };
  }

  function createRequest(activity, preference = 'scenic') {
    return {
      graph: { file: { importId: 'import' }, network: { hierarchy } },
      activity,
      preference,
    };
  }

  it('customizes once for concurrent requests', async () => {
    const { cache, customizeMetric } = createCache(1e6);

    await Promise.all([1, 2].map(() => cache.fetchMetrics(createRequest('walk'))));

    expect(customizeMetric).toHaveBeenCalledOnce();
  });

  it('evicts the least recently used metric above the byte limit', async () => {
    const { cache } = createCache(3 * METRIC_BYTES + 100);
    const requests = ['walk', 'cycle', 'horse', 'boat'].map((activity) => createRequest(activity));

    for (const request of requests) await cache.fetchMetrics(request);

    expect(requests.map((request) => cache.hasMetrics(request))).toEqual([false, true, true, true]);
  });

  it('evicts before a customization finishes, so that both metrics never coexist', async () => {
    const { cache, customizeMetric } = createCache(3 * METRIC_BYTES);
    const requests = ['walk', 'cycle', 'horse'].map((activity) => createRequest(activity));
    for (const request of requests) await cache.fetchMetrics(request);
    customizeMetric.mockReturnValueOnce(new Promise(() => undefined));

    void cache.fetchMetrics(createRequest('boat'));

    expect(requests.map((request) => cache.hasMetrics(request))).toEqual([false, true, true]);
  });

  it('does not evict a metric for another metric of the same plan', async () => {
    const { cache } = createCache(3 * METRIC_BYTES);
    for (const activity of ['walk', 'cycle', 'horse'])
      await cache.fetchMetrics(createRequest(activity));

    await cache.fetchMetrics(createRequest('walk', 'shortest'));

    expect(cache.hasMetrics(createRequest('walk', 'shortest'))).toBe(true);
  });

  it('keeps the metrics of one plan even when they exceed the limit', async () => {
    const { cache } = createCache(METRIC_BYTES / 2);

    await cache.fetchMetrics(createRequest('walk', 'shortest'));

    expect(cache.hasMetrics(createRequest('walk', 'shortest'))).toBe(true);
  });

  it('customizes again after a failure', async () => {
    const { cache, customizeMetric } = createCache(1e6);
    customizeMetric.mockRejectedValueOnce(new Error('The worker exited'));
    await expect(cache.fetchMetrics(createRequest('walk'))).rejects.toThrow();

    await expect(cache.fetchMetrics(createRequest('walk'))).resolves.toHaveProperty('scenic');
  });
});

describe('addLegCache', () => {
  const from = { edge: 1, offsetM: 5 };
  const to = { edge: 2, offsetM: 5 };

  it.each([
    ['the same leg', 1, 'walk', to],
    ['a moved waypoint', 2, 'walk', { ...to, offsetM: 6 }],
    ['another router', 2, 'cycle', to],
  ])('with %s, two requests search %i times', (description, searchCount, routerKey, secondTo) => {
    const router = { findLeg: vi.fn(() => ({ directedEdges: [2, 4] })) };

    addLegCache(router, `${description} walk`).findLeg(from, to);
    addLegCache(router, `${description} ${routerKey}`).findLeg(from, secondTo);

    expect(router.findLeg).toHaveBeenCalledTimes(searchCount);
  });
});
