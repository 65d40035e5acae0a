import type { Unsubscribe } from './subscription';

export interface Clock {
  getTimestampMs(): number;
}

export interface RandomSource {
  createUuid(): string;
  /** From a cryptographically secure generator. */
  getRandomBytes(byteCount: number): Uint8Array;
}

/** A hint only: a failed request is what proves that the server is unreachable. */
export interface NetworkMonitor {
  /** Calls `listener` with the current state, and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  reloadApp(): Promise<void>;
}

/** URLs that open the app: share links, and files from "Open with". */
export interface LinkSource {
  getInitialUrl(): string | null;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Keeps the screen on. Neither call rejects. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

export interface Haptics {
  /** `turn` and `warning` must be felt through a pocket. */
  playFeedback(feedback: 'selection' | 'turn' | 'warning'): void;
}

export interface DeviceLocale {
  /** ISO 639-1 code. */
  languageCode: string;
  usesMiles: boolean;
}
