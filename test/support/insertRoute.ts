import { getRouteLineColumns } from '../../apps/server/src/features/routes/routeColumns';
import { buildRoute } from './routeFixtures';

/** Stores `buildRoute(overrides)` directly, and returns it. */
export async function insertRoute(database, overrides = {}) {
  const route = buildRoute(overrides);
  await database.models.Route.create({ ...route, ...getRouteLineColumns(route), ...overrides });
  await database.models.RouteContent.create({ ...route, routeId: route.id });
  return route;
}
