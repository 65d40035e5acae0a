import type { Transaction } from 'sequelize';

import { type Database, queryPreparedRows } from '../../database';
import type { RouteRecord } from '../../database/models/route.model';
import type { RouteDetailRow } from './route.serializer';

/** Selects a `RouteSummaryRow` from `routes JOIN users`. pg parses JSON faster than arrays. */
export const ROUTE_SUMMARY_COLUMNS_SQL = `
  routes.id, json_build_object('id', users.id, 'displayName', display_name) AS owner,
  title, activity, visibility, verified, is_loop AS "isLoop", to_json(tags) AS tags,
  distance_m AS "distanceM", duration_s AS "durationS",
  ascent_m AS "ascentM", descent_m AS "descentM",
  score_sum AS "scoreSum", score_count AS "scoreCount",
  start_lon AS "startLon", start_lat AS "startLat", to_json(bbox) AS bbox,
  routes.created_at AS "createdAt", routes.updated_at AS "updatedAt"`;

/** With a `transaction`, locks the row until it ends. Writers lock the route before its other rows. */
export function findRoute(
  { models }: Database,
  routeId: string,
  transaction?: Transaction,
): Promise<RouteRecord | null> {
  const lock = transaction && { level: transaction.LOCK.NO_KEY_UPDATE, of: models.Route };
  return models.Route.findByPk(routeId, { transaction, lock });
}

const ROUTE_DETAIL_SQL = `
  SELECT ${ROUTE_SUMMARY_COLUMNS_SQL},
    owner_id AS "ownerId", description, preference, source, is_unpublished AS "isUnpublished",
    geometry, waypoints, instructions, pois, hazards, surfaces, one_way_sections AS "oneWaySections",
    (SELECT stars FROM ratings WHERE route_id = routes.id AND user_id = $2) AS "viewerStars"
  FROM routes
    JOIN users ON users.id = owner_id
    JOIN route_contents ON route_contents.route_id = routes.id
  WHERE routes.id = $1`;

/** One query, so that the figures and the line belong to the same version of the route. */
export async function findRouteDetail(
  database: Database,
  routeId: string,
  viewerId: string | null,
): Promise<RouteDetailRow | null> {
  const rows = await queryPreparedRows<RouteDetailRow>(database, {
    name: 'find_route_detail',
    text: ROUTE_DETAIL_SQL,
    values: [routeId, viewerId],
  });
  return rows.at(0) ?? null;
}
