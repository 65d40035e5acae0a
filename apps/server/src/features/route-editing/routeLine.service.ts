import type { Activity, Poi, Preference, RouteDraft, RouteSource } from '@fernmile/contracts';

import type { ServerContext } from '../../shared/context';
import type { RoutingService } from '../planning';
import { findRoutePois } from '../pois';
import type { LineSource } from './lineSource';

/** Everything about a route that the server derives. */
export interface RouteLine extends RouteDraft {
  source: RouteSource;
  pois: Poi[];
}

/** Call it outside a transaction: it can take seconds, and it uses connections of its own. */
export async function deriveRouteLine(
  { database }: ServerContext,
  routingService: RoutingService,
  lineSource: LineSource,
  { activity, preference }: { activity: Activity; preference: Preference },
): Promise<RouteLine> {
  const draft =
    lineSource.source === 'planned'
      ? await routingService.planRoute({ activity, preference, waypoints: lineSource.waypoints })
      : await routingService.matchLine({ activity, geometry: lineSource.geometry });
  return {
    ...draft,
    source: lineSource.source,
    pois: await findRoutePois(database, draft.geometry),
  };
}
