import type { VoiceLanguage } from '@fernmile/contracts';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Clock, SpeechHealth, SpeechOutput } from '../../shared/ports';
import { tryOperation } from '../tryOperation';
import { createAudioFocus } from './audioFocus';

const UTTERANCE_TIMEOUT_MS = 20_000;
/** After a phone call, both platforms can duck other apps again with nothing speaking. */
const IDLE_RELEASE_INTERVAL_MS = 10_000;
const UNRESPONSIVE_TIMEOUT_COUNT = 2;
const FINAL_CHECK_INTERVAL_MS = 500;

const IOS_LANGUAGE_TAGS: Record<VoiceLanguage, string> = {
  en: 'en-GB',
  nl: 'nl-NL',
  fr: 'fr-FR',
  de: 'de-DE',
};

interface Utterance {
  text: string;
  language: VoiceLanguage;
}

class ExpoSpeechOutput implements SpeechOutput {
  private readonly audioFocus = createAudioFocus();
  private currentUtterance: Utterance | null = null;
  private nextUtterance: Utterance | null = null;
  /** When the current utterance times out or, with none, when audio focus is next released. */
  private deadlineMs = 0;
  private consecutiveTimeoutCount = 0;
  private finalCheckIntervalId: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly clock: Clock) {}

  async startSession(): Promise<void> {
    clearInterval(this.finalCheckIntervalId);
    this.consecutiveTimeoutCount = 0;
    // Initializes Android's engine. Not awaited, because it never settles if the engine is dead.
    void tryOperation(Speech.getAvailableVoicesAsync);
    await this.audioFocus.prepare();
  }

  speakText(text: string, language: VoiceLanguage): void {
    if (this.currentUtterance) this.nextUtterance = { text, language };
    else void this.startUtterance({ text, language });
  }

  cancelSpeech(): void {
    this.nextUtterance = null;
    this.stopCurrentUtterance();
  }

  checkHealth(): SpeechHealth {
    const isOverdue = this.clock.getTimestampMs() >= this.deadlineMs;
    if (isOverdue && this.currentUtterance) {
      this.consecutiveTimeoutCount++;
      this.cancelSpeech();
    } else if (isOverdue) {
      void this.releaseAudioFocus();
    }
    return this.consecutiveTimeoutCount >= UNRESPONSIVE_TIMEOUT_COUNT ? 'unresponsive' : 'working';
  }

  async endSession(): Promise<void> {
    clearInterval(this.finalCheckIntervalId);
    // No more fixes will call `checkHealth`, so a timer does until audio focus is released.
    this.finalCheckIntervalId = setInterval(() => this.checkHealth(), FINAL_CHECK_INTERVAL_MS);
    if (!this.currentUtterance) await this.releaseAudioFocus();
  }

  private async startUtterance(utterance: Utterance): Promise<void> {
    this.currentUtterance = utterance;
    this.nextUtterance = null;
    this.deadlineMs = this.clock.getTimestampMs() + UTTERANCE_TIMEOUT_MS;
    const isGranted = await this.audioFocus.acquire();
    if (!isGranted) this.finishUtterance(utterance);
    if (this.currentUtterance !== utterance) return;

    Speech.speak(utterance.text, {
      // Android does not recognize a tag with a region, and then uses the device language.
      language: Platform.OS === 'ios' ? IOS_LANGUAGE_TAGS[utterance.language] : utterance.language,
      useApplicationAudioSession: true,
      onDone: () => {
        this.consecutiveTimeoutCount = 0;
        this.finishUtterance(utterance);
      },
      onStopped: () => this.finishUtterance(utterance),
      onError: () => this.finishUtterance(utterance),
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
    if (this.nextUtterance) void this.startUtterance(this.nextUtterance);
    else void this.releaseAudioFocus();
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
