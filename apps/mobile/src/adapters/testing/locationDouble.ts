import { Platform } from 'react-native';

import { appState } from './appStateDouble';

const isAndroid = Platform.OS === 'android';
const UNKNOWN_VALUE = isAndroid ? 0 : -1;
const BEST_FOR_NAVIGATION = 6;
const taskExecutors = new Map();

function createState() {
  return {
    /** `undetermined`, `denied`, `blocked`, `approximate` or `precise`. */
    permission: 'precise',
    /** What the user chooses in the permission dialog. */
    dialogAnswer: 'precise',
    areServicesEnabled: true,
    refusesBackgroundUpdates: false,
    /** `{ name, options }`. A registration survives the process. */
    registeredTask: null,
    watchers: new Set(),
    lastKnownFix: null,
  };
}

/** Converts a `LocationFix` to what the platform reports. */
function createLocation({ timestampMs, lat, lon, accuracyM, ...motion }) {
  const { speedMps = UNKNOWN_VALUE, headingDeg = UNKNOWN_VALUE } = motion;
  return {
    timestamp: timestampMs + (isAndroid ? 0 : 0.25),
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      speed: speedMps,
      heading: headingDeg,
    },
  };
}

/** The default options stop updates for a phone that does not move. */
function reportsAtStandstill(options) {
  return isAndroid
    ? options.accuracy === BEST_FOR_NAVIGATION
    : options.pausesUpdatesAutomatically === false;
}

async function runTask(event) {
  if (location.registeredTask) await taskExecutors.get(location.registeredTask.name)(event);
}

/** The phone's location system. */
export const location = {
  ...createState(),
  resetState: () => Object.assign(location, createState()),

  /** Sends one batch to the task and, while the app is visible, each fix to the watchers too. */
  async emitFixes(fixes) {
    for (const watcher of appState.isActive() ? location.watchers : []) {
      for (const fix of fixes) watcher(createLocation(fix));
    }
    const options = location.registeredTask?.options ?? {};
    const taskFixes = fixes.filter((fix) => fix.speedMps !== 0 || reportsAtStandstill(options));
    await runTask({ data: { locations: taskFixes.map(createLocation) }, error: null });
  },

  emitTaskError: () => runTask({ data: null, error: { code: 0, message: 'Location unknown' } }),
};

function getPermissionResponse() {
  const { permission } = location;
  const granted = permission === 'precise' || permission === 'approximate';
  const refusalStatus = permission === 'undetermined' ? 'undetermined' : 'denied';
  const details = isAndroid
    ? { android: { accuracy: permission === 'precise' ? 'fine' : 'coarse' } }
    : { ios: { accuracy: permission === 'precise' ? 'full' : 'reduced' } };
  return {
    granted,
    status: granted ? 'granted' : refusalStatus,
    canAskAgain: permission !== 'blocked',
    ...details,
  };
}

export const expoTaskManager = {
  defineTask: (name, executor) => taskExecutors.set(name, executor),
};

export const expoLocation = {
  Accuracy: { High: 4, BestForNavigation: BEST_FOR_NAVIGATION },
  ActivityType: { AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },

  hasServicesEnabledAsync: async () => location.areServicesEnabled,
  enableNetworkProviderAsync: () => Promise.reject(new Error('The user declined')),
  getForegroundPermissionsAsync: async () => getPermissionResponse(),
  async requestForegroundPermissionsAsync() {
    if (['undetermined', 'denied'].includes(location.permission)) {
      location.permission = location.dialogAnswer;
    }
    return getPermissionResponse();
  },

  getLastKnownPositionAsync: async () =>
    location.lastKnownFix && createLocation(location.lastKnownFix),
  /** Indoors, this never settles. */
  getCurrentPositionAsync: () => new Promise(() => {}),

  async watchPositionAsync(_options, watcher) {
    location.watchers.add(watcher);
    return { remove: () => location.watchers.delete(watcher) };
  },

  async startLocationUpdatesAsync(name, options) {
    const needsBackgroundPermission = isAndroid && !options.foregroundService;
    if (!appState.isActive() || needsBackgroundPermission || location.refusesBackgroundUpdates) {
      throw new Error(`Task "${name}" may not start`);
    }
    location.registeredTask = { name, options };
  },

  async stopLocationUpdatesAsync(name) {
    if (location.registeredTask?.name !== name) throw new Error(`Task "${name}" is not registered`);
    location.registeredTask = null;
  },
};
