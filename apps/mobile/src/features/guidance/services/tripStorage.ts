import type { Route } from '@fernmile/contracts';

import type { AppDependencies } from '../../../shared/ports';
import type { InterruptedTrip, TripProgress, TripRequest } from '../types';

const PROGRESS_KEY = 'guidanceProgress.v1';
const ROUTE_DIRECTORY = 'guidance';
const ROUTE_PATH = `${ROUTE_DIRECTORY}/route.json`;
/** Long enough to continue a tour the next morning. */
const MAX_TRIP_AGE_MS = 24 * 3600 * 1000;

interface ProgressRecord extends Omit<TripRequest, 'route'> {
  routeId: string;
  savedAtMs: number;
  progress: TripProgress;
}

/** No call rejects: a full disk costs the offer to resume, and must not stop guidance. */
export interface TripStorage {
  saveRoute(route: Route): Promise<void>;
  saveProgress(request: TripRequest, progress: TripProgress): Promise<void>;
  /** `null` when no recent and complete trip is stored. */
  readTrip(): Promise<InterruptedTrip | null>;
  deleteTrip(): Promise<void>;
}

function ignoreFailure(): void {}

/** The route goes in a file, because it can exceed the key-value store's size limit. */
export function createTripStorage({
  keyValueStore,
  fileStore,
  clock,
}: AppDependencies): TripStorage {
  async function writeRoute(route: Route): Promise<void> {
    await fileStore.createDirectory(ROUTE_DIRECTORY);
    await fileStore.writeFile(ROUTE_PATH, JSON.stringify(route));
  }

  async function parseStoredTrip(): Promise<InterruptedTrip | null> {
    const recordText = await keyValueStore.getItem(PROGRESS_KEY);
    const routeText = recordText && (await fileStore.readText(ROUTE_PATH));
    if (!recordText || !routeText) return null;
    const { routeId, savedAtMs, progress, ...request } = JSON.parse(recordText) as ProgressRecord;
    const route = JSON.parse(routeText) as Route;
    const isRecent = clock.getTimestampMs() - savedAtMs <= MAX_TRIP_AGE_MS;
    return isRecent && route.id === routeId ? { request: { ...request, route }, progress } : null;
  }

  return {
    saveRoute: (route) => writeRoute(route).catch(ignoreFailure),

    saveProgress({ route, shareToken, isReversed }, progress) {
      const savedAtMs = clock.getTimestampMs();
      const record: ProgressRecord = {
        routeId: route.id,
        shareToken,
        isReversed,
        savedAtMs,
        progress,
      };
      return keyValueStore.setItem(PROGRESS_KEY, JSON.stringify(record)).catch(ignoreFailure);
    },

    readTrip: () => parseStoredTrip().catch(() => null),

    async deleteTrip() {
      await Promise.allSettled([
        keyValueStore.removeItem(PROGRESS_KEY),
        fileStore.deletePath(ROUTE_DIRECTORY),
      ]);
    },
  };
}
