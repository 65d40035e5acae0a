import { createStore, type StoreApi } from 'zustand';

import type { GuidanceSession } from '../services/GuidanceSession';
import type { InterruptedTrip, TripSummary } from '../types';

/** Changes only when a trip starts or ends. What changes with each fix is in the session's store. */
export interface GuidanceStoreState {
  session: GuidanceSession | null;
  summary: TripSummary | null;
  interruptedTrip: InterruptedTrip | null;
}

export function createGuidanceStore(): StoreApi<GuidanceStoreState> {
  return createStore<GuidanceStoreState>(() => ({
    session: null,
    summary: null,
    interruptedTrip: null,
  }));
}
