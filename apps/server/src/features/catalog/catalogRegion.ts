import { type BoundingBox, containsPosition, expandBoundingBox } from '@fernmile/geometry';
import {
  E7_PER_DEGREE,
  getNodeDegree,
  getNodePosition,
  type RoadGraph,
} from '@fernmile/routing-engine';

import type { RouteRelation } from './RouteRelationCollector';

const BORDER_WIDTH_M = 500;

export interface CatalogRegion {
  graph: RoadGraph;
  /**
   * Set for a clipped extract. Clipping removes the outside members from relations, so that cut routes
   * look complete. A route that reaches a dead end outside this box is taken to be cut.
   */
  interiorBbox: BoundingBox | null;
}

function getRangeDeg(valuesE7: Int32Array): [min: number, max: number] {
  return [
    valuesE7.reduce((min, value) => Math.min(min, value), Infinity) / E7_PER_DEGREE,
    valuesE7.reduce((max, value) => Math.max(max, value), -Infinity) / E7_PER_DEGREE,
  ];
}

export function createCatalogRegion(graph: RoadGraph, relations: RouteRelation[]): CatalogRegion {
  if (!relations.some(({ hasClippedWay }) => hasClippedWay)) return { graph, interiorBbox: null };
  const [west, east] = getRangeDeg(graph.nodeLonsE7);
  const [south, north] = getRangeDeg(graph.nodeLatsE7);
  return { graph, interiorBbox: expandBoundingBox([west, south, east, north], -BORDER_WIDTH_M) };
}

export function isBorderNode({ graph, interiorBbox }: CatalogRegion, node: number): boolean {
  const isDeadEnd = getNodeDegree(graph, node) === 1;
  return (
    isDeadEnd &&
    interiorBbox !== null &&
    !containsPosition(interiorBbox, getNodePosition(graph, node))
  );
}
