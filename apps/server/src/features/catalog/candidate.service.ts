import { createHash } from 'node:crypto';

import type { Activity } from '@fernmile/contracts';
import {
  buildRouteDetails,
  createWholeEdgePath,
  isEdgeOpen,
  type RoadGraph,
} from '@fernmile/routing-engine';
import type { Transaction } from 'sequelize';

import type { Database } from '../../database';
import type { CatalogContent } from '../../database/models/catalog.model';
import type { RegionPublication } from '../../shared/regionData';
import { findRoutePois, listSightNames } from '../pois';
import type { CatalogLine } from './catalogLines';
import type { CatalogRoute } from './catalogRoutes';
import { getCellKeys } from './lineCells';
import { formatRouteDescription } from './routeText';

interface CandidateOptions {
  graph: RoadGraph;
  routes: CatalogRoute[];
  markVerified: boolean;
  reportProgress: (progress: number) => void;
}

function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

function isLineOpen(graph: RoadGraph, activity: Activity, line: CatalogLine): boolean {
  return line.directedEdges.every((directedEdge) => isEdgeOpen(graph, activity, directedEdge));
}

async function buildContent(
  publication: RegionPublication,
  graph: RoadGraph,
  { relation: { tags, kind }, line, title, otherNames }: CatalogRoute,
): Promise<CatalogContent> {
  const { activity } = kind;
  const stretches = [createWholeEdgePath(graph, line.directedEdges)];
  const { suggestedTags, ...details } = buildRouteDetails({ graph, activity, stretches });
  // From this region alone, so that importing a neighbor does not change the route.
  const pois = await findRoutePois(publication.database, details.geometry, publication);
  const sightNames = listSightNames(pois);
  const description = formatRouteDescription(tags, kind, { ...line, otherNames, sightNames });
  return { ...details, activity, title, description, tags: suggestedTags, pois };
}

/** Stores the lines that a region offers to the catalog. Its POIs must be stored already. */
export async function storeCatalogCandidates(
  publication: RegionPublication,
  { graph, routes, markVerified, reportProgress }: CandidateOptions,
): Promise<void> {
  const { database, transaction, regionId } = publication;
  for (const [index, route] of routes.entries()) {
    reportProgress(index / routes.length);
    const { relation, line } = route;
    const content = await buildContent(publication, graph, route);
    const { activity, geometry, distanceM } = content;
    await database.models.CatalogCandidate.create(
      {
        regionId,
        relationId: String(relation.id),
        distanceM,
        isWholeRoute: !line.section && !line.stage,
        cellKeys: getCellKeys(geometry),
        lineHash: hashJson([activity, geometry.map(([lon, lat]) => [lon, lat])]),
        contentHash: hashJson(content),
        isApproved: markVerified && isLineOpen(graph, activity, line),
        content,
      },
      { transaction, returning: false },
    );
  }
}

export async function findRegionRelationIds(
  database: Database,
  regionId: number,
  transaction: Transaction,
): Promise<string[]> {
  const candidates = await database.models.CatalogCandidate.findAll({
    attributes: ['relationId'],
    where: { regionId },
    transaction,
  });
  return candidates.map(({ relationId }) => relationId);
}
