import type { VoiceLanguage } from '@fernmile/contracts';

export type SpeechHealth = 'working' | 'unresponsive';

export interface UtteranceOptions {
  /** The utterance is not dropped for a newer one. */
  isEssential?: boolean;
}

/** Speaks over other apps' audio, which it ducks for the length of each utterance. */
export interface SpeechOutput {
  startSession(): Promise<void>;
  /** Returns at once. An utterance that has not started is obsolete and is dropped for this one. */
  speakText(text: string, language: VoiceLanguage, options?: UtteranceOptions): void;
  cancelSpeech(): void;
  /** Called on each location fix in place of a timer: ends a stuck utterance and releases audio focus. */
  checkHealth(): SpeechHealth;
  /** Resolves when queued speech has finished or timed out, and releases audio focus. */
  endSession(): Promise<void>;
}
