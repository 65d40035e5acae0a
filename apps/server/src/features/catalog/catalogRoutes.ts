import { type RoadGraph, toEdge } from '@fernmile/routing-engine';
import { group } from 'd3-array';

import { assembleCatalogLines, type CatalogLine, type RejectionReason } from './catalogLines';
import { createCatalogRegion } from './catalogRegion';
import type { RouteRelation } from './RouteRelationCollector';
import { formatRouteTitle, qualifyRouteName } from './routeText';

export interface CatalogRoute {
  relation: RouteRelation;
  line: CatalogLine;
  title: string;
  /** Names of the other routes whose section is this same line. */
  otherNames: string[];
}

export interface RejectedRelation {
  id: number;
  name: string;
  reason: RejectionReason;
}

type UntitledRoute = Omit<CatalogRoute, 'title'>;

/** Equal for two sections over the same edges, in either direction. */
function getSectionKey({ relation, line }: UntitledRoute): string {
  return `${relation.kind.activity}:${line.directedEdges.map(toEdge).sort().join()}`;
}

/** Long-distance routes often cross a region together. The oldest relation stands for all of them. */
function mergeIdenticalSections(routes: UntitledRoute[]): UntitledRoute[] {
  const routesByLine = group(routes, (route) =>
    route.line.section ? getSectionKey(route) : route,
  );
  return [...routesByLine.values()].map((identicalRoutes) => {
    identicalRoutes.sort((first, second) => first.relation.id - second.relation.id);
    const [, ...otherNames] = new Set(identicalRoutes.map(({ relation }) => relation.name));
    return { ...identicalRoutes[0], otherNames };
  });
}

/** The stages of a long route, and variants between two places, often have one name. */
function addTitles(routes: UntitledRoute[]): CatalogRoute[] {
  const routesByName = group(
    routes,
    ({ relation }) => `${relation.kind.activity}:${relation.name}`,
  );
  return [...routesByName.values()].flatMap((sameNameRoutes) => {
    const qualifiedNames = sameNameRoutes.map(({ relation }) =>
      qualifyRouteName(relation.name, relation.tags),
    );
    const areDistinguished = new Set(qualifiedNames).size > 1;
    return sameNameRoutes.map((route, index) => {
      const name = areDistinguished ? qualifiedNames[index] : route.relation.name;
      return { ...route, title: formatRouteTitle(name, route.line) };
    });
  });
}

/** The routes that a region's relations give, and the relations that give none. */
export function assembleCatalogRoutes(
  graph: RoadGraph,
  relations: RouteRelation[],
): { routes: CatalogRoute[]; rejectedRelations: RejectedRelation[] } {
  const region = createCatalogRegion(graph, relations);
  const routes: UntitledRoute[] = [];
  const rejectedRelations: RejectedRelation[] = [];
  for (const relation of relations) {
    const { lines, rejectionReason: reason } = assembleCatalogLines(region, relation);
    for (const line of lines) routes.push({ relation, line, otherNames: [] });
    if (reason) rejectedRelations.push({ id: relation.id, name: relation.name, reason });
  }
  return { routes: addTitles(mergeIdenticalSections(routes)), rejectedRelations };
}
