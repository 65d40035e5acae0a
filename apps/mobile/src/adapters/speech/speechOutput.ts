import type { VoiceLanguage } from '@fernmile/contracts';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Clock, SpeechHealth, SpeechOutput, UtteranceOptions } from '../../shared/ports';
import { tryOperation } from '../tryOperation';
import { createAudioFocus } from './audioFocus';

/** Android's engine is dead after its activity was destroyed, and the user must learn that early. */
const START_TIMEOUT_MS = 5000;
const UTTERANCE_TIMEOUT_MS = 20_000;
/** After a phone call, both platforms can duck other apps again with nothing speaking. */
const IDLE_RELEASE_INTERVAL_MS = 10_000;
const UNRESPONSIVE_FAILURE_COUNT = 2;
const FINAL_CHECK_INTERVAL_MS = 500;

const IOS_LANGUAGE_TAGS: Record<VoiceLanguage, string> = {
  en: 'en-GB',
  nl: 'nl-NL',
  fr: 'fr-FR',
  de: 'de-DE',
};

interface Utterance extends UtteranceOptions {
  text: string;
  language: VoiceLanguage;
}

class ExpoSpeechOutput implements SpeechOutput {
  private readonly audioFocus = createAudioFocus();
  private currentUtterance: Utterance | null = null;
  private waitingUtterances: Utterance[] = [];
  /** When the current utterance times out or, with none, when audio focus is next released. */
  private deadlineMs = 0;
  private startDeadlineMs = Infinity;
  private consecutiveFailureCount = 0;
  private onQueueEmpty: (() => void) | undefined;
  private finalCheckIntervalId: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly clock: Clock) {}

  async startSession(): Promise<void> {
    clearInterval(this.finalCheckIntervalId);
    this.consecutiveFailureCount = 0;
    // Initializes Android's engine. Not awaited, because it never settles if the engine is dead.
    void tryOperation(Speech.getAvailableVoicesAsync);
    await this.audioFocus.prepare();
  }

  speakText(text: string, language: VoiceLanguage, options?: UtteranceOptions): void {
    const utterance = { text, language, ...options };
    this.waitingUtterances = this.waitingUtterances.filter(({ isEssential }) => isEssential);
    if (this.currentUtterance) this.waitingUtterances.push(utterance);
    else void this.startUtterance(utterance);
  }

  cancelSpeech(): void {
    this.waitingUtterances = [];
    this.stopCurrentUtterance();
  }

  checkHealth(): SpeechHealth {
    const timestampMs = this.clock.getTimestampMs();
    if (timestampMs >= this.startDeadlineMs)
      this.consecutiveFailureCount = UNRESPONSIVE_FAILURE_COUNT;
    const isOverdue = timestampMs >= this.deadlineMs;
    if (isOverdue && this.currentUtterance) {
      this.consecutiveFailureCount++;
      this.cancelSpeech();
    } else if (isOverdue) {
      void this.releaseAudioFocus();
    }
    return this.consecutiveFailureCount >= UNRESPONSIVE_FAILURE_COUNT ? 'unresponsive' : 'working';
  }

  async endSession(): Promise<void> {
    clearInterval(this.finalCheckIntervalId);
    // Fixes may no longer call `checkHealth`, so a timer does until audio focus is released.
    this.finalCheckIntervalId = setInterval(() => this.checkHealth(), FINAL_CHECK_INTERVAL_MS);
    if (this.currentUtterance) await new Promise<void>((resolve) => (this.onQueueEmpty = resolve));
    else await this.releaseAudioFocus();
  }

  private async startUtterance(utterance: Utterance): Promise<void> {
    this.currentUtterance = utterance;
    this.deadlineMs = this.clock.getTimestampMs() + UTTERANCE_TIMEOUT_MS;
    const isGranted = await this.audioFocus.acquire();
    if (!isGranted) this.finishUtterance(utterance);
    if (this.currentUtterance !== utterance) return;

    this.startDeadlineMs = this.clock.getTimestampMs() + START_TIMEOUT_MS;
    Speech.speak(utterance.text, {
      // Android does not recognize a tag with a region, and then uses the device language.
      language: Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[utterance.language] : utterance.language,
      useApplicationAudioSession: true,
      onStart: () => {
        this.startDeadlineMs = Infinity;
      },
      onDone: () => {
        this.consecutiveFailureCount = 0;
        this.finishUtterance(utterance);
      },
      onStopped: () => this.finishUtterance(utterance),
      onError: () => {
        this.consecutiveFailureCount++;
        this.finishUtterance(utterance);
      },
    });
  }

  /** Does not wait for `onStopped`, which an unresponsive engine never calls. */
  private stopCurrentUtterance(): void {
    if (!this.currentUtterance) return;
    const utterance = this.currentUtterance;
    void tryOperation(Speech.stop);
    this.finishUtterance(utterance);
  }

  private finishUtterance(utterance: Utterance): void {
    if (this.currentUtterance !== utterance) return;
    this.currentUtterance = null;
    this.startDeadlineMs = Infinity;
    const nextUtterance = this.waitingUtterances.shift();
    if (nextUtterance) void this.startUtterance(nextUtterance);
    else void this.releaseAudioFocus().then(this.onQueueEmpty);
  }

  private async releaseAudioFocus(): Promise<void> {
    this.deadlineMs = this.clock.getTimestampMs() + IDLE_RELEASE_INTERVAL_MS;
    const isReleased = await this.audioFocus.release();
    if (this.currentUtterance) return;
    if (isReleased) clearInterval(this.finalCheckIntervalId);
    else this.deadlineMs = this.clock.getTimestampMs();
  }
}

export function createSpeechOutput(clock: Clock): SpeechOutput {
  return new ExpoSpeechOutput(clock);
}
