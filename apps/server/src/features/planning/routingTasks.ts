import type {
  Activity,
  ErrorBody,
  PlanRequest,
  Preference,
  RoundTripRequest,
} from '@fernmile/contracts';
import {
  createRouter,
  customizeMetric,
  loadGraphFile,
  matchLine,
  type MatchRequest,
  type MetricsByPreference,
  PlanningError,
  suggestRoundTrips,
} from '@fernmile/routing-engine';
import { LRUCache } from 'lru-cache';

import type { RegionGraph, SharedGraphFile } from './graphStore';
import { findCachedLegs } from './legCache';

// This module runs in the worker threads.

interface SearchInput<Request> {
  file: SharedGraphFile;
  metrics: MetricsByPreference;
  request: Request;
}

/** A network keeps its search workspace and decoded attributes. It expires so that a replaced graph is freed. */
const graphsByImportId = new LRUCache<string, RegionGraph, SharedGraphFile>({
  ttl: 10 * 60_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  memoMethod: (_importId, _staleGraph, { context: file }) => ({
    file,
    network: loadGraphFile(file.buffer),
  }),
});

function openGraph(file: SharedGraphFile): RegionGraph {
  return graphsByImportId.memo(file.importId, { context: file });
}

const TASKS = {
  customizeMetric: (input: { file: SharedGraphFile; activity: Activity; preference: Preference }) =>
    customizeMetric(openGraph(input.file).network, input.activity, input.preference),

  findLegs: ({ file, metrics, request }: SearchInput<PlanRequest>) =>
    findCachedLegs(openGraph(file), request, metrics),

  suggestRoundTrips: ({ file, metrics, request }: SearchInput<RoundTripRequest>) =>
    suggestRoundTrips(
      createRouter(openGraph(file).network, request.activity, 'scenic', metrics),
      request,
    ),

  matchLine: ({ file, request }: { file: SharedGraphFile | null; request: MatchRequest }) =>
    matchLine(file && openGraph(file).network, request),
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type TaskOutput<Name extends TaskName> = ReturnType<(typeof TASKS)[Name]>;

/** A thrown error loses its class and fields between threads, so a `PlanningError` is returned. */
export type TaskResult<Output> = { output: Output } | { error: ErrorBody };

export function runRoutingTask(task: { name: TaskName; input: never }): TaskResult<unknown> {
  try {
    return { output: TASKS[task.name](task.input) };
  } catch (error) {
    if (!(error instanceof PlanningError)) throw error;
    return { error: { code: error.code, message: error.message, ...error.details } };
  }
}
