import { prepareGuidanceRoute, reverseRoute } from '@fernmile/guidance-engine';
import type { StoreApi } from 'zustand';

import type { AppContext, FeatureService } from '../../../shared/appContext';
import type { Unsubscribe } from '../../../shared/ports';
import type { DownloadService } from '../../downloads';
import { createGuidanceStore, type GuidanceStoreState } from '../store/guidanceStore';
import { createTogglesStore, type TogglesStore } from '../store/togglesStore';
import type { TripPlan, TripProgress, TripRequest } from '../types';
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

function createTripPlan(request: TripRequest): TripPlan {
  const orientedRoute = request.isReversed ? reverseRoute(request.route) : request.route;
  return {
    ...request,
    geometry: orientedRoute.geometry,
    guidanceRoute: prepareGuidanceRoute(orientedRoute),
  };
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
  let releaseDownload: Unsubscribe | null = null;
  let previousStart: Promise<unknown> = Promise.resolve();

  async function stopSession(session: GuidanceSession): Promise<void> {
    releaseDownload?.();
    releaseDownload = null;
    await session.stop();
  }

  async function endGuidance(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    const hasArrived = session.store.getState().guidance.status === 'finished';
    if (!hasArrived) speechOutput.cancelSpeech();
    store.setState({
      session: null,
      summary: { ...session.getProgress(), plan: session.plan, hasArrived },
    });
    await Promise.all([stopSession(session), storage.deleteTrip()]);
  }

  async function startSession(
    request: TripRequest,
    { savedProgress, signal }: StartOptions,
  ): Promise<void> {
    const session = new GuidanceSession(createTripPlan(request), {
      context,
      announcer,
      storage,
      savedProgress,
      onArrival: () => void endGuidance(),
    });
    releaseDownload = downloadService.retainDownload(request.route.id);
    try {
      await storage.saveRoute(request.route);
      await session.start();
      if (signal?.aborted)
        throw new Error(`Start of guidance on route ${request.route.id} was aborted`);
    } catch (error) {
      speechOutput.cancelSpeech();
      await stopSession(session);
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

    startGuidance(request, options = {}) {
      // An aborted start stops the adapters when it settles, so the next one must wait for that.
      const start = previousStart.then(() => startSession(request, options));
      previousStart = Promise.allSettled([start]);
      return start;
    },

    async interruptGuidance() {
      const { session } = store.getState();
      if (!session) return;
      store.setState({
        session: null,
        interruptedTrip: { request: session.plan, progress: session.getProgress() },
      });
      await stopSession(session);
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
