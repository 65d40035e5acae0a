import type {
  AppLifecycle,
  Clipboard,
  ExternalFile,
  FilePicker,
  LinkSource,
  NetworkMonitor,
  Unsubscribe,
} from '@fernmile/mobile/src/shared/ports';

import { Listeners } from './Listeners';

export class ScriptedNetworkMonitor implements NetworkMonitor {
  isConnected = true;
  private readonly listeners = new Listeners<boolean>();

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.emitValue(isConnected);
  }

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.listeners.addListener(listener);
  }

  /** Wraps a network call so that it fails while disconnected. */
  gateCall<Parameters extends unknown[], Result>(
    call: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return (...parameters) =>
      this.isConnected ? call(...parameters) : Promise.reject(new Error('Network Error'));
  }
}

export class ScriptedAppLifecycle implements AppLifecycle {
  settingsOpenCount = 0;
  reloadCount = 0;
  private readonly listeners = new Listeners<boolean>();

  setForeground(isForeground: boolean): void {
    this.listeners.emitValue(isForeground);
  }

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
    return Promise.resolve();
  }

  reloadApp(): Promise<void> {
    this.reloadCount++;
    return Promise.resolve();
  }
}

export class ScriptedLinkSource implements LinkSource {
  initialUrl: string | null = null;
  private readonly listeners = new Listeners<string>();

  openUrl(url: string): void {
    this.listeners.emitValue(url);
  }

  getInitialUrl(): string | null {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }
}

export class InMemoryClipboard implements Clipboard {
  text = '';

  readText(): Promise<string> {
    return Promise.resolve(this.text);
  }

  writeText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}

export class ScriptedFilePicker implements FilePicker {
  private file: ExternalFile | null = null;

  /** Sets the file that the user picks, and that any URL opens. Without one, the user cancels. */
  setFile(fileName: string, bytes: Uint8Array): void {
    this.file = { fileName, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
  }

  pickFile(): Promise<ExternalFile | null> {
    return Promise.resolve(this.file);
  }

  openFileUrl(url: string): Promise<ExternalFile> {
    return this.file ? Promise.resolve(this.file) : Promise.reject(new Error(`No file at ${url}`));
  }
}
