import type { Activity, Preference } from '@fernmile/contracts';
import {
  getMetricByteLength,
  listSearchedPreferences,
  type Metric,
  type MetricsByPreference,
} from '@fernmile/routing-engine';
import { LRUCache } from 'lru-cache';

import type { RegionGraph } from './graphStore';

export interface MetricRequest {
  graph: RegionGraph;
  activity: Activity;
  preference: Preference;
}

/** One plan can search this many metrics, so they are kept even where they exceed the limit. */
const MIN_METRIC_COUNT = 3;

function getMetricKey({ graph, activity, preference }: MetricRequest): string {
  return [graph.file.importId, activity, preference].join();
}

function listSearchedMetrics(request: MetricRequest): MetricRequest[] {
  return listSearchedPreferences(request.preference).map((preference) => ({
    ...request,
    preference,
  }));
}

/**
 * V8 does not count shared memory when it schedules garbage collections, so evicted metrics would
 * pile up. It does count this ordinary buffer, whose pages are never touched.
 */
function reportMemoryPressure(byteLength: number): void {
  new ArrayBuffer(byteLength);
}

/** The most recently used metrics, up to a size in bytes. Concurrent requests share a customization. */
export class MetricCache {
  private readonly cache: LRUCache<string, Metric, MetricRequest>;

  constructor(maxBytes: number, customizeMetric: (request: MetricRequest) => Promise<Metric>) {
    const maxCountedBytes = Math.floor(maxBytes / MIN_METRIC_COUNT);
    this.cache = new LRUCache({
      maxSize: maxBytes,
      sizeCalculation: (metric) => Math.min(getMetricByteLength(metric), maxCountedBytes) || 1,
      fetchMethod: (_key, _staleMetric, { context }) => customizeMetric(context),
      // A request still gets its metric when the pending entry is evicted.
      ignoreFetchAbort: true,
      disposeAfter: (metric) => reportMemoryPressure(getMetricByteLength(metric)),
    });
  }

  hasMetrics(request: MetricRequest): boolean {
    return listSearchedMetrics(request).every((searched) => this.cache.has(getMetricKey(searched)));
  }

  /** Every metric that a router for `request` searches. Customizes those that are not cached. */
  async fetchMetrics(request: MetricRequest): Promise<MetricsByPreference> {
    const entries = listSearchedMetrics(request).map(async (searched) => {
      const metric = await this.cache.forceFetch(getMetricKey(searched), { context: searched });
      return [searched.preference, metric] as const;
    });
    return Object.fromEntries(await Promise.all(entries));
  }
}
