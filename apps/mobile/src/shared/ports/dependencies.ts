import type { CreateAxiosDefaults } from 'axios';

import { createServiceContext } from '../hooks/createServiceContext';
import type { FileStore } from './fileStore';
import type { InstructionNotifier } from './instructionNotifier';
import type { LocationSource } from './locationSource';
import type { MapViewComponent } from './mapView';
import type { Clipboard, FilePicker, ShareSheet } from './sharing';
import type { SpeechOutput } from './speechOutput';
import type { KeyValueStore, TokenStore } from './storage';
import type {
  AppLifecycle,
  Clock,
  DeviceLocale,
  Haptics,
  LinkSource,
  NetworkMonitor,
  RandomSource,
  WakeLock,
} from './system';

export interface AppConfig {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

/** Everything that an entry point passes to `createApp`. */
export interface AppDependencies {
  config: AppConfig;
  httpAdapter: NonNullable<CreateAxiosDefaults['adapter']>;
  MapView: MapViewComponent;
  locationSource: LocationSource;
  speechOutput: SpeechOutput;
  instructionNotifier: InstructionNotifier;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  linkSource: LinkSource;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  filePicker: FilePicker;
  wakeLock: WakeLock;
  haptics: Haptics;
  deviceLocale: DeviceLocale;
  randomSource: RandomSource;
  clock: Clock;
}

export const [DependenciesContext, useDependencies] =
  createServiceContext<AppDependencies>('DependenciesContext');
