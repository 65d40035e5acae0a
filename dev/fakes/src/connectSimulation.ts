import type { AppServices } from '@fernmile/mobile/src/bootstrap';

import type { SimulatedLocationSource } from './SimulatedLocationSource';

/** Makes the simulated GPS follow whichever route the app is guiding along. */
export function connectSimulation(
  _locationSource: SimulatedLocationSource,
  _services: AppServices,
): void {}
