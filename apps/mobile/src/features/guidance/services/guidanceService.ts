import { prepareGuidanceRoute, reverseRoute } from '@fernmile/guidance-engine';
import type { StoreApi } from 'zustand';

import type { AppContext, FeatureService } from '../../../shared/appContext';
import { createSerialQueue } from '../../../shared/createSerialQueue';
import type { Unsubscribe } from '../../../shared/ports';
import type { DownloadService } from '../../downloads';
import { createGuidanceStore, type GuidanceStoreState } from '../store/guidanceStore';
import { createTogglesStore, type TogglesStore } from '../store/togglesStore';
import type { GuidancePlan, TripProgress, TripRequest } from '../types';
import { Announcer } from './Announcer';
import { GuidanceSession } from './GuidanceSession';
import { createTripStorage } from './tripStorage';

interface StartOptions {
  savedProgress?: TripProgress;
  /** Has no effect once the trip has started. */
  signal?: AbortSignal;
}

export interface GuidanceService extends FeatureService {
  store: StoreApi<GuidanceStoreState>;
  togglesStore: TogglesStore;
  /** Needs precise location access. Rejects when location updates cannot start. */
  startGuidance(request: TripRequest, options?: StartOptions): Promise<void>;
  endGuidance(): Promise<void>;
  /** Stops a running trip and offers to resume it. */
  interruptGuidance(): Promise<void>;
  discardInterruptedTrip(): Promise<void>;
  toggleVoice(): void;
  toggleProfile(): void;
}

function createGuidancePlan(request: TripRequest): GuidancePlan {
  const orientedRoute = request.isReversed ? reverseRoute(request.route) : request.route;
  return {
    ...request,
    geometry: orientedRoute.geometry,
    guidanceRoute: prepareGuidanceRoute(orientedRoute),
  };
}

function getTripRouteId({ session, interruptedTrip }: GuidanceStoreState): string | undefined {
  return (session?.plan ?? interruptedTrip?.request)?.route.id;
}

/** Keeps sync from deleting the map of a trip that is running or can be resumed. */
function retainTripDownloads(
  store: StoreApi<GuidanceStoreState>,
  downloadService: DownloadService,
): void {
  let releaseDownload: Unsubscribe | null = null;
  store.subscribe((state, previousState) => {
    const routeId = getTripRouteId(state);
    if (routeId === getTripRouteId(previousState)) return;
    releaseDownload?.();
    releaseDownload = routeId ? downloadService.retainDownload(routeId) : null;
  });
}

export function createGuidanceService(
  context: AppContext,
  downloadService: DownloadService,
): GuidanceService {
  const { instructionNotifier, keyValueStore, locationSource, speechOutput } = context.dependencies;
  const store = createGuidanceStore();
  const togglesStore = createTogglesStore(keyValueStore);
  const storage = createTripStorage(context.dependencies);
  const announcer = new Announcer(context, togglesStore);
  // Sessions share the adapters, so one must have stopped before the next starts.
  const enqueueOperation = createSerialQueue();
  retainTripDownloads(store, downloadService);

  async function endGuidance(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    const hasArrived = session.hasArrived();
    if (!hasArrived) speechOutput.cancelSpeech();
    store.setState({
      session: null,
      summary: { ...session.getProgress(), plan: session.plan, hasArrived },
    });
    await enqueueOperation(() => Promise.all([session.stop(), storage.deleteTrip()]));
  }

  async function startSession(
    request: TripRequest,
    { savedProgress, signal }: StartOptions,
  ): Promise<void> {
    const session = new GuidanceSession(createGuidancePlan(request), {
      context,
      announcer,
      storage,
      savedProgress,
      onArrival: () => void endGuidance(),
    });
    try {
      await storage.saveRoute(request.route);
      await session.start();
      if (signal?.aborted)
        throw new Error(`Start of guidance on route ${request.route.id} was aborted`);
    } catch (error) {
      speechOutput.cancelSpeech();
      await session.stop();
      if (!savedProgress) await storage.deleteTrip();
      throw error;
    }
    store.setState({ session, summary: null, interruptedTrip: null });
  }

  async function discardInterruptedTrip(): Promise<void> {
    if (!store.getState().interruptedTrip) return;
    store.setState({ interruptedTrip: null });
    await storage.deleteTrip();
  }

  return {
    store,
    togglesStore,
    endGuidance,
    discardInterruptedTrip,
    clearAccountData: discardInterruptedTrip,

    async restoreState() {
      // The location task and the notices outlive the process that started them.
      void Promise.allSettled([locationSource.stopTracking(), instructionNotifier.endNotices()]);
      await togglesStore.persist.rehydrate();
      const interruptedTrip = await storage.readTrip();
      if (interruptedTrip) store.setState({ interruptedTrip });
      else await storage.deleteTrip();
    },

    startGuidance: (request, options = {}) =>
      enqueueOperation(() => startSession(request, options)),

    async interruptGuidance() {
      const { session } = store.getState();
      if (!session) return;
      store.setState({
        session: null,
        interruptedTrip: { request: session.plan, progress: session.getProgress() },
      });
      speechOutput.cancelSpeech();
      await enqueueOperation(() => session.stop());
    },

    toggleVoice() {
      const isVoiceOn = !togglesStore.getState().isVoiceOn;
      togglesStore.setState({ isVoiceOn });
      if (!isVoiceOn) speechOutput.cancelSpeech();
    },

    toggleProfile() {
      togglesStore.setState(({ isProfileOn }) => ({ isProfileOn: !isProfileOn }));
    },
  };
}
