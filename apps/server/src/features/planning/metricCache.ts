import type { Activity, Preference } from '@fernmile/contracts';
import { clampNumber } from '@fernmile/geometry';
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

interface Customization {
  result: Promise<Metric>;
  /** In bytes. */
  size: number;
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
  private readonly metrics: LRUCache<string, Metric>;
  private readonly customizations = new Map<string, Customization>();

  constructor(
    private readonly maxBytes: number,
    private readonly customizeMetric: (request: MetricRequest) => Promise<Metric>,
  ) {
    this.metrics = new LRUCache({ maxSize: maxBytes });
  }

  hasMetrics(request: MetricRequest): boolean {
    return listSearchedMetrics(request).every((searched) =>
      this.metrics.has(getMetricKey(searched)),
    );
  }

  /** Every metric that a router for `request` searches. Customizes those that are not cached. */
  async fetchMetrics(request: MetricRequest): Promise<MetricsByPreference> {
    const entries = listSearchedMetrics(request).map(
      async (searched) => [searched.preference, await this.fetchMetric(searched)] as const,
    );
    this.reserveMemory();
    return Object.fromEntries(await Promise.all(entries));
  }

  private async fetchMetric(request: MetricRequest): Promise<Metric> {
    const key = getMetricKey(request);
    const knownMetric = this.metrics.get(key) ?? this.customizations.get(key)?.result;
    if (knownMetric) return knownMetric;

    const size = this.getCountedBytes(request);
    const result = this.customizeMetric(request);
    this.customizations.set(key, { result, size });
    try {
      const metric = await result;
      this.metrics.set(key, metric, { size });
      return metric;
    } finally {
      this.customizations.delete(key);
      this.reserveMemory();
    }
  }

  /** A metric occupies its memory during its customization, so the eviction comes first. */
  private reserveMemory(): void {
    const reservedBytes = Math.max(0, ...[...this.customizations.values()].map(({ size }) => size));
    while (this.metrics.calculatedSize + reservedBytes > this.maxBytes) {
      this.metrics.pop();
      reportMemoryPressure(reservedBytes);
    }
  }

  private getCountedBytes({ graph }: MetricRequest): number {
    const maxCountedBytes = Math.floor(this.maxBytes / MIN_METRIC_COUNT);
    return clampNumber(getMetricByteLength(graph.network.hierarchy), 1, maxCountedBytes);
  }
}
