import type { AppServices } from '@fernmile/mobile/src/bootstrap';

import type { SimulatedLocationSource } from './SimulatedLocationSource';

/** Makes the simulated GPS follow whichever route the app is guiding along. */
export function connectSimulation(
  locationSource: SimulatedLocationSource,
  { guidanceService }: Pick<AppServices, 'guidanceService'>,
): void {
  guidanceService.store.subscribe(({ session }, previous) => {
    if (!session || session === previous.session) return;
    locationSource.followLine(
      session.plan.guidanceRoute.line.points,
      session.getProgress().trip.progressM,
    );
  });
}
