import type { Transaction } from 'sequelize';

import type { Database } from '../../database';
import type { RouteRecord } from '../../database/models/route.model';
import type { RouteContentRecord } from '../../database/models/routeContent.model';

export type RouteWithContent = RouteRecord & { content: RouteContentRecord };

/** With a `transaction`, locks the row until it ends. Writers lock the route before its other rows. */
export function findRoute(
  { models }: Database,
  routeId: string,
  transaction?: Transaction,
): Promise<RouteRecord | null> {
  const lock = transaction && { level: transaction.LOCK.NO_KEY_UPDATE, of: models.Route };
  return models.Route.findByPk(routeId, { transaction, lock });
}

/** One query, so that the figures and the line belong to the same version of the route. */
export function findRouteWithContent(
  { models }: Database,
  routeId: string,
): Promise<RouteWithContent | null> {
  return models.Route.findByPk(routeId, {
    include: [{ association: 'content', required: true }],
  }) as Promise<RouteWithContent | null>;
}
