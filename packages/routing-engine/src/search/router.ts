import { type Activity, type Preference, PREFERENCES } from '@fernmile/contracts';

import { type EdgePath, getPathDistanceM } from '../graph';
import { createCostModel, getPathDurationS } from '../profiles';
import { createAStarSearch } from './aStar';
import { customizeHierarchy, type Metric } from './hierarchy/customization';
import { queryHierarchy } from './hierarchy/query';
import { searchLeg, type WeightedSearch } from './legSearch';
import type { PathSearch } from './pathSearch';
import type { RoutingNetwork } from './routingNetwork';
import type { SnappedPosition } from './snapping';

/** Finds legs for one activity and preference. */
export interface Router {
  network: RoutingNetwork;
  activity: Activity;
  /** `arrivalEdge` is the last directed edge of the previous leg. Returns `null` without a connection. */
  findLeg(from: SnappedPosition, to: SnappedPosition, arrivalEdge?: number): EdgePath | null;
  isTurnAllowed(fromEdge: number, toEdge: number): boolean;
}

/** The customized metrics of one activity. */
export type MetricsByPreference = Partial<Record<Preference, Metric>>;

/**
 * Safety penalties and turn costs are part of every metric, so another preference's leg can happen
 * to be shorter or quicker. "Shortest" and "quickest" therefore compare the legs of all metrics.
 */
export function listSearchedPreferences(preference: Preference): Preference[] {
  if (preference === 'scenic') return [preference];
  return [preference, ...PREFERENCES.filter((other) => other !== preference)];
}

export function customizeMetric(
  { graph, hierarchy }: RoutingNetwork,
  activity: Activity,
  preference: Preference,
): Metric {
  return customizeHierarchy(graph, hierarchy, createCostModel(graph, activity, preference));
}

/** Every metric that a router for `preference` searches. */
export function customizeMetrics(
  network: RoutingNetwork,
  activity: Activity,
  preference: Preference,
): MetricsByPreference {
  return Object.fromEntries(
    listSearchedPreferences(preference).map((searched) => [
      searched,
      customizeMetric(network, activity, searched),
    ]),
  );
}

function createWeightedSearch(
  { graph, hierarchy }: RoutingNetwork,
  activity: Activity,
  preference: Preference,
  metric: Metric | undefined,
): WeightedSearch {
  const costModel = createCostModel(graph, activity, preference);
  const searchPath: PathSearch = metric
    ? (sources, targets) => queryHierarchy(hierarchy, metric, sources, targets)
    : createAStarSearch(graph, costModel);
  return { ...costModel, graph, searchPath };
}

/** Searches the contraction hierarchy where `metrics` has the metric, and otherwise with A*. */
export function createRouter(
  network: RoutingNetwork,
  activity: Activity,
  preference: Preference,
  metrics: MetricsByPreference = {},
): Router {
  const searches = listSearchedPreferences(preference).map((searched) =>
    createWeightedSearch(network, activity, searched, metrics[searched]),
  );

  function selectBestLeg(legs: EdgePath[]): EdgePath {
    if (legs.length === 1) return legs[0];
    const measures = legs.map((leg) =>
      preference === 'quickest'
        ? getPathDurationS(network.graph, activity, leg)
        : getPathDistanceM(network.graph, leg),
    );
    return legs[measures.indexOf(Math.min(...measures))];
  }

  return {
    network,
    activity,
    findLeg(from, to, arrivalEdge) {
      const legs: EdgePath[] = [];
      for (const search of searches) {
        const leg = searchLeg(search, from, to, arrivalEdge);
        if (!leg) return null;
        legs.push(leg);
      }
      return selectBestLeg(legs);
    },
    isTurnAllowed: (fromEdge, toEdge) => searches[0].getTurnCost(fromEdge, toEdge) < Infinity,
  };
}
