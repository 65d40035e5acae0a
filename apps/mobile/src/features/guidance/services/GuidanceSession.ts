import {
  type Announcement,
  createGuidanceState,
  type GuidanceEvent,
  type GuidanceState,
  type LocationFix,
  reduceFixBatch,
  reduceGuidance,
} from '@fernmile/guidance-engine';
import { createStore, type StoreApi } from 'zustand';

import type { AppContext } from '../../../shared/appContext';
import type {
  InstructionNotice,
  SpeechHealth,
  TrackingMode,
  Unsubscribe,
} from '../../../shared/ports';
import type { GuidancePlan, TripProgress } from '../types';
import type { Announcer } from './Announcer';
import { buildNotice, FOREGROUND_ONLY_NOTICE } from './describeDirections';
import type { TripStorage } from './tripStorage';

const SAVE_INTERVAL_MS = 10_000;
const FIX_TIMEOUT_MS = 15_000;

export interface SessionState {
  guidance: GuidanceState;
  trackingMode: TrackingMode;
  areNotificationsAllowed: boolean;
  speechHealth: SpeechHealth;
}

interface SessionOptions {
  context: AppContext;
  announcer: Announcer;
  storage: TripStorage;
  savedProgress?: TripProgress;
  onArrival: () => void;
}

/** One trip. It runs outside React and sets no timers, because Android stops both in the background. */
export class GuidanceSession {
  /**
   * For the screen, and updated only in the foreground. Android would queue the view updates of
   * every fix while the phone is locked, and apply hours of them when it is unlocked.
   */
  readonly store: StoreApi<SessionState>;
  private state: SessionState;
  private isForeground = true;
  private unsubscribeFromLifecycle: Unsubscribe | undefined;
  private isStopped = false;
  private elapsedBeforePauseMs: number;
  private runningSinceMs: number | null;
  private fixReceivedAtMs: number;
  private savedAtMs = -Infinity;

  constructor(
    readonly plan: GuidancePlan,
    private readonly options: SessionOptions,
  ) {
    this.state = {
      guidance: createGuidanceState(plan.guidanceRoute, options.savedProgress?.trip),
      trackingMode: 'background',
      areNotificationsAllowed: true,
      speechHealth: 'working',
    };
    this.store = createStore(() => this.state);
    this.elapsedBeforePauseMs = options.savedProgress?.elapsedMs ?? 0;
    this.runningSinceMs = this.getTimestampMs();
    this.fixReceivedAtMs = this.getTimestampMs();
  }

  /** Rejects only when location updates fail: the screen still guides without speech or notices. */
  async start(): Promise<void> {
    const { appLifecycle, instructionNotifier, locationSource, speechOutput } =
      this.options.context.dependencies;
    this.unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
      this.isForeground = isForeground;
      this.store.setState(this.state);
    });
    // A permission dialog counts as the background, in which tracking cannot start.
    const areNotificationsAllowed = await instructionNotifier
      .requestPermission()
      .catch(() => false);
    await Promise.allSettled([
      speechOutput.startSession(),
      instructionNotifier.startNotices(this.plan.route.title, this.getNotice([])),
    ]);
    const trackingMode = await locationSource.startTracking({
      activity: this.plan.route.activity,
      onFixes: (fixes) => this.handleFixes(fixes),
    });
    this.updateState({ trackingMode, areNotificationsAllowed });
    // Only now, because the user locks the phone on hearing it.
    this.options.announcer.announceStart();
    instructionNotifier.showNotice(this.getNotice([]));
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribeFromLifecycle?.();
    const { instructionNotifier, locationSource, speechOutput } = this.options.context.dependencies;
    await Promise.allSettled([
      instructionNotifier.endNotices(),
      // With the phone locked, only location updates entitle the app to speak the arrival.
      speechOutput.endSession().finally(() => locationSource.stopTracking()),
    ]);
  }

  hasArrived(): boolean {
    return this.state.guidance.status === 'finished';
  }

  getProgress(): TripProgress {
    const runningMs =
      this.runningSinceMs === null ? 0 : this.getTimestampMs() - this.runningSinceMs;
    return {
      trip: this.state.guidance.trip,
      elapsedMs: this.elapsedBeforePauseMs + runningMs,
    };
  }

  pauseTrip(): void {
    this.elapsedBeforePauseMs = this.getProgress().elapsedMs;
    this.runningSinceMs = null;
    this.options.context.dependencies.speechOutput.cancelSpeech();
    this.sendEvent({ type: 'pause' });
    this.updateOutputs([]);
  }

  resumeTrip(): void {
    this.runningSinceMs ??= this.getTimestampMs();
    this.sendEvent({ type: 'resume' });
    this.updateOutputs([]);
  }

  reportMapGesture(): void {
    this.sendEvent({ type: 'map_gesture', timestampMs: this.getTimestampMs() });
  }

  recenterMap(): void {
    this.sendEvent({ type: 'recenter' });
  }

  /** Applies the deadlines that can pass without a fix. The visible screen calls it regularly. */
  checkDeadlines(): void {
    const timestampMs = this.getTimestampMs();
    this.checkSpeechHealth();
    this.sendEvent({ type: 'clock_tick', timestampMs });
    if (timestampMs - this.fixReceivedAtMs >= FIX_TIMEOUT_MS)
      this.sendEvent({ type: 'fix_timeout' });
  }

  private getTimestampMs(): number {
    return this.options.context.dependencies.clock.getTimestampMs();
  }

  private updateState(changes: Partial<SessionState>): void {
    this.state = { ...this.state, ...changes };
    if (this.isForeground) this.store.setState(this.state);
  }

  private checkSpeechHealth(): void {
    const speechHealth = this.options.context.dependencies.speechOutput.checkHealth();
    if (speechHealth !== this.state.speechHealth) this.updateState({ speechHealth });
  }

  private sendEvent(event: GuidanceEvent): void {
    const { guidance } = this.state;
    const { state, effects } = reduceGuidance(this.plan.guidanceRoute, guidance, event);
    if (state !== guidance) this.updateState({ guidance: state });
    if (effects.length > 0) this.updateOutputs(effects);
  }

  private handleFixes(fixes: readonly LocationFix[]): void {
    this.checkSpeechHealth();
    if (this.isStopped) return;
    const { storage, onArrival } = this.options;
    this.fixReceivedAtMs = this.getTimestampMs();
    const { state, effects } = reduceFixBatch(this.plan.guidanceRoute, this.state.guidance, fixes);
    this.updateState({ guidance: state });
    this.updateOutputs(effects);

    if (this.hasArrived()) {
      onArrival();
    } else if (Math.abs(this.fixReceivedAtMs - this.savedAtMs) >= SAVE_INTERVAL_MS) {
      this.savedAtMs = this.fixReceivedAtMs;
      void storage.saveProgress(this.plan, this.getProgress());
    }
  }

  private getNotice(announcements: readonly Announcement[]): InstructionNotice {
    const { guidance, trackingMode } = this.state;
    if (trackingMode === 'foreground') return FOREGROUND_ONLY_NOTICE;
    const { units } = this.options.context.preferencesStore.getState();
    return {
      ...buildNotice(this.plan.guidanceRoute, guidance, units),
      isAnnouncement: announcements.length > 0,
    };
  }

  private updateOutputs(announcements: readonly Announcement[]): void {
    if (this.isStopped) return;
    this.options.announcer.playAnnouncements(announcements);
    this.options.context.dependencies.instructionNotifier.showNotice(this.getNotice(announcements));
  }
}
