import { availableParallelism } from 'node:os';

import type { PlanRequest, RoundTripRequest, RouteDraft } from '@fernmile/contracts';
import {
  type EdgePath,
  getEdgeCount,
  listSearchedPreferences,
  type MatchedDraft,
  type MatchRequest,
} from '@fernmile/routing-engine';

import type { RegionGraph } from './graphStore';
import { findCachedLegs } from './legCache';
import { MetricCache } from './metricCache';
import { WorkerPool } from './workerPool';

export interface SchedulerLimits {
  /** On a graph with more edges, a plan does not wait for the customization of its metric. */
  maxSmallGraphEdgeCount: number;
  /** A plan runs on the event loop while its query count times the edge count is at most this. */
  maxEventLoopWork: number;
}

/** About 0.4 s per customization, and about 20 ms of searching. */
const DEFAULT_LIMITS: SchedulerLimits = {
  maxSmallGraphEdgeCount: 250_000,
  maxEventLoopWork: 6_000_000,
};

/** Decides which thread does each piece of routing work, and with which algorithm. */
export class RoutingScheduler {
  private readonly requestPool = new WorkerPool({
    minThreads: 1,
    maxThreads: Math.max(2, availableParallelism() - 1),
  });
  /** Separate, so that no request queues behind the customization of a large graph. */
  private readonly backgroundPool = new WorkerPool({ minThreads: 0, maxThreads: 1 });
  private readonly metricCache: MetricCache;

  constructor(
    metricCacheBytes: number,
    private readonly limits: SchedulerLimits = DEFAULT_LIMITS,
  ) {
    this.metricCache = new MetricCache(metricCacheBytes, ({ graph, activity, preference }) => {
      const pool = this.isSmallGraph(graph) ? this.requestPool : this.backgroundPool;
      return pool.runTask('customizeMetric', { file: graph.file, activity, preference });
    });
  }

  startThreads(): void {
    this.requestPool.startThreads();
  }

  async findLegs(graph: RegionGraph, request: PlanRequest): Promise<EdgePath[]> {
    const { activity, preference, waypoints } = request;
    const isCustomized = this.metricCache.hasMetrics({ graph, activity, preference });
    const customization = this.metricCache.fetchMetrics({ graph, activity, preference });
    if (!isCustomized && !this.isSmallGraph(graph)) {
      const legs = await this.searchUntilCustomized(graph, request, customization);
      if (legs) return legs;
    }

    const metrics = await customization;
    const queryCount = (waypoints.length - 1) * listSearchedPreferences(preference).length;
    if (queryCount * getEdgeCount(graph.network.graph) <= this.limits.maxEventLoopWork) {
      return findCachedLegs(graph, request, metrics);
    }
    return this.requestPool.runTask('findLegs', { file: graph.file, metrics, request });
  }

  async suggestRoundTrips(graph: RegionGraph, request: RoundTripRequest): Promise<RouteDraft[]> {
    const { activity } = request;
    const metrics = await this.metricCache.fetchMetrics({ graph, activity, preference: 'scenic' });
    return this.requestPool.runTask('suggestRoundTrips', { file: graph.file, metrics, request });
  }

  matchLine(graph: RegionGraph | null, request: MatchRequest): Promise<MatchedDraft> {
    return this.requestPool.runTask('matchLine', { file: graph && graph.file, request });
  }

  async close(): Promise<void> {
    await Promise.all([this.requestPool.close(), this.backgroundPool.close()]);
  }

  private isSmallGraph({ network }: RegionGraph): boolean {
    return getEdgeCount(network.graph) <= this.limits.maxSmallGraphEdgeCount;
  }

  /** Searches with A*. Gives up and returns `null` if `customization` finishes first. */
  private async searchUntilCustomized(
    { file }: RegionGraph,
    request: PlanRequest,
    customization: Promise<unknown>,
  ): Promise<EdgePath[] | null> {
    const abortController = new AbortController();
    try {
      return await Promise.race([
        this.requestPool.runTask(
          'findLegs',
          { file, metrics: {}, request },
          abortController.signal,
        ),
        customization.then(() => null),
      ]);
    } finally {
      abortController.abort();
    }
  }
}
