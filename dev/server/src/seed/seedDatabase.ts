import type { LatLon } from '@fernmile/geometry';

import type { AuthenticatedUser } from '../../../../apps/server/src/features/accounts';
import {
  createRoutingService,
  type RoutingService,
} from '../../../../apps/server/src/features/planning';
import { createRoute } from '../../../../apps/server/src/features/route-editing';
import type { ServerContext } from '../../../../apps/server/src/shared/context';
import { MONACO_ROUTES } from './monacoRoutes';
import { SAMPLE_ACCOUNTS, SAMPLE_MODERATOR } from './sampleAccounts';
import { importSampleRegions } from './sampleRegions';
import type { SampleRoute } from './sampleRoute';
import { SEYCHELLES_ROUTES } from './seychellesRoutes';

/** Fixed ids let an interrupted seed run again without creating a route twice. */
function getSampleRouteId(index: number): string {
  return `00000000-0000-4000-9000-${String(index + 1).padStart(12, '0')}`;
}

function parseWaypoints(waypoints: string): LatLon[] {
  return waypoints.split(' ').map((pair) => {
    const [lat, lon] = pair.split(',').map(Number);
    return { lat, lon };
  });
}

async function findOrCreateAccount(
  { database, clock }: ServerContext,
  account: typeof SAMPLE_MODERATOR,
): Promise<AuthenticatedUser> {
  const [user] = await database.models.User.findCreateFind({
    where: { email: account.email },
    defaults: { ...account, createdAt: clock.getNow() },
  });
  return user;
}

async function seedRoute(
  context: ServerContext,
  routingService: RoutingService,
  routeId: string,
  { maker, waypoints, verified = false, stars = [], ...fields }: SampleRoute,
): Promise<void> {
  const { Route, Rating } = context.database.models;
  await createRoute(
    context,
    routingService,
    await findOrCreateAccount(context, SAMPLE_ACCOUNTS[maker]),
    {
      visibility: 'public',
      ...fields,
      id: routeId,
      waypoints: parseWaypoints(waypoints),
    },
  );
  await Route.update({ verified }, { where: { id: routeId } });
  for (const [index, starCount] of stars.entries()) {
    const rater = await findOrCreateAccount(context, Object.values(SAMPLE_ACCOUNTS)[index]);
    await Rating.upsert({ routeId, userId: rater.id, stars: starCount });
  }
}

async function seedRoutes(context: ServerContext): Promise<void> {
  const sampleRoutes = [...MONACO_ROUTES, ...SEYCHELLES_ROUTES];
  console.log(`Planning ${sampleRoutes.length} sample routes`);
  const routingService = createRoutingService(context);
  try {
    for (const [index, sampleRoute] of sampleRoutes.entries()) {
      await seedRoute(context, routingService, getSampleRouteId(index), sampleRoute).catch(
        (cause: unknown) => {
          throw new Error(`Cannot create sample route "${sampleRoute.title}"`, { cause });
        },
      );
    }
  } finally {
    await routingService.close();
  }
}

/** On the first run, imports the sample regions and plans the sample routes with the real engine. */
export async function seedDatabase(context: ServerContext): Promise<void> {
  const { User } = context.database.models;
  const isFirstRun = !(await User.findOne({ where: { email: SAMPLE_MODERATOR.email } }));
  await importSampleRegions(context, isFirstRun);
  if (!isFirstRun) return;
  await seedRoutes(context);
  await findOrCreateAccount(context, SAMPLE_MODERATOR);
}
