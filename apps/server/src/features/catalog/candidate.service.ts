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
import { findRoutePois } from '../pois';
import { assembleCatalogLines, type CatalogLine, createCatalogRegion } from './catalogLines';
import { getCellKeys } from './lineCells';
import type { RouteRelation } from './RouteRelationCollector';
import { formatRouteDescription, formatRouteTitle } from './routeText';

interface CandidateOptions {
  graph: RoadGraph;
  relations: RouteRelation[];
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
  { name, tags, kind }: RouteRelation,
  line: CatalogLine,
): Promise<CatalogContent> {
  const { activity } = kind;
  const stretches = [createWholeEdgePath(graph, line.directedEdges)];
  const { suggestedTags, ...details } = buildRouteDetails({ graph, activity, stretches });
  return {
    ...details,
    activity,
    title: formatRouteTitle(name, line),
    description: formatRouteDescription(tags, kind, line),
    tags: suggestedTags,
    // From this region alone, so that importing a neighbor does not change the route.
    pois: await findRoutePois(publication.database, details.geometry, publication),
  };
}

/** Stores the lines that a region offers to the catalog. Its POIs must be stored already. */
export async function storeCatalogCandidates(
  publication: RegionPublication,
  { graph, relations, markVerified, reportProgress }: CandidateOptions,
): Promise<void> {
  const { database, transaction, regionId } = publication;
  const region = createCatalogRegion(graph, relations);
  for (const [index, relation] of relations.entries()) {
    reportProgress(index / relations.length);
    for (const line of assembleCatalogLines(region, relation)) {
      const content = await buildContent(publication, graph, relation, line);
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
