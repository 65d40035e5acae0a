import type { PlanRequest, RoundTripRequest, RouteDraft } from '@fernmile/contracts';
import { type LatLon, type Position, toPosition } from '@fernmile/geometry';
import {
  buildPlannedDraft,
  type MatchedDraft,
  type MatchRequest,
  PlanningError,
} from '@fernmile/routing-engine';

import { ApiError } from '../../shared/ApiError';
import type { ServerContext } from '../../shared/context';
import { listRegionCoverage, type RegionCoverage } from './coverage.repository';
import { GraphStore, type RegionGraph, UnreadableGraphError } from './graphStore';
import { selectBestRegion, selectCoveringRegions } from './regionSelection';
import { RoutingScheduler } from './routingScheduler';

/** Each method rejects with an `ApiError` when the request has no answer. */
export interface RoutingService {
  planRoute(request: PlanRequest): Promise<RouteDraft>;
  /** Works anywhere: outside the imported regions, the line keeps its own shape. */
  matchLine(request: MatchRequest): Promise<MatchedDraft>;
  suggestRoundTrips(request: RoundTripRequest): Promise<RouteDraft[]>;
  /** Starts a worker thread and loads the graphs, which the first request would otherwise wait for. */
  preloadRegions(): Promise<void>;
  close(): Promise<void>;
}

/** How many points of a line decide which region it is matched in. */
const MAX_COVERAGE_SAMPLE_COUNT = 1000;

async function runRequest<Result>(attemptRequest: () => Promise<Result>): Promise<Result> {
  try {
    // A re-import can delete a graph file just after the request has read its region's row.
    return await attemptRequest().catch((error: unknown) => {
      if (error instanceof UnreadableGraphError) return attemptRequest();
      throw error;
    });
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    throw new ApiError(error.code, error.message, error.details);
  }
}

export function createRoutingService(
  context: Pick<ServerContext, 'config' | 'database' | 'logger'>,
): RoutingService {
  const graphStore = new GraphStore(context.config.dataDirectory);
  const scheduler = new RoutingScheduler(context.config.metricCacheBytes);

  /** Every request reads the table, so it follows an import or a removal by another process. */
  async function readRegions(positions: readonly Position[]): Promise<RegionCoverage[]> {
    const regions = await listRegionCoverage(context.database, positions);
    graphStore.retainGraphs(regions);
    return regions;
  }

  /** Where extracts overlap, one can hold a connection that another cuts off at its border. */
  async function searchCoveringRegions<Result>(
    waypoints: readonly LatLon[],
    searchGraph: (graph: RegionGraph) => Promise<Result>,
  ): Promise<Result> {
    const regions = await readRegions(waypoints.map(toPosition));
    const errors: PlanningError[] = [];
    for (const region of selectCoveringRegions(regions, waypoints.length)) {
      try {
        return await searchGraph(await graphStore.getGraph(region));
      } catch (error) {
        if (!(error instanceof PlanningError)) throw error;
        errors.push(error);
      }
    }
    throw errors[0];
  }

  function planRoute(request: PlanRequest): Promise<RouteDraft> {
    return searchCoveringRegions(request.waypoints, async (graph) => {
      const legs = await scheduler.findLegs(graph, request);
      return buildPlannedDraft(graph.network.graph, request.activity, request.waypoints, legs);
    });
  }

  function suggestRoundTrips(request: RoundTripRequest): Promise<RouteDraft[]> {
    return searchCoveringRegions([request.start], (graph) =>
      scheduler.suggestRoundTrips(graph, request),
    );
  }

  async function matchLine(request: MatchRequest): Promise<MatchedDraft> {
    const stride = Math.ceil(request.geometry.length / MAX_COVERAGE_SAMPLE_COUNT);
    const regions = await readRegions(request.geometry.filter((_, index) => index % stride === 0));
    const region = selectBestRegion(regions);
    return scheduler.matchLine(region ? await graphStore.getGraph(region) : null, request);
  }

  async function preloadRegions(): Promise<void> {
    for (const region of await readRegions([])) {
      scheduler.startThreads();
      await graphStore.getGraph(region).catch((error: unknown) => {
        context.logger.error({ err: error }, 'Loading a graph file failed');
      });
    }
  }

  return {
    planRoute: (request) => runRequest(() => planRoute(request)),
    matchLine: (request) => runRequest(() => matchLine(request)),
    suggestRoundTrips: (request) => runRequest(() => suggestRoundTrips(request)),
    preloadRegions,
    close: () => scheduler.close(),
  };
}
