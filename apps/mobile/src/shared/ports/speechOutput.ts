import type { VoiceLanguage } from '@fernmile/contracts';

export type SpeechHealth = 'working' | 'unresponsive';

/** Speaks over other apps' audio, which it ducks for the length of each utterance. */
export interface SpeechOutput {
  startSession(): Promise<void>;
  /** Returns at once. An utterance that has not started is obsolete and is dropped for this one. */
  speakText(text: string, language: VoiceLanguage): void;
  cancelSpeech(): void;
  /** Called on each location fix in place of a timer: ends a stuck utterance and releases audio focus. */
  checkHealth(): SpeechHealth;
  /** Resolves at once. Queued speech finishes, and audio focus is then released. */
  endSession(): Promise<void>;
}
