import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import type { BuildSettings } from './src/adapters/buildConfig';

const environment: Record<string, string | undefined> = process.env;
const { API_URL, GOOGLE_MAPS_API_KEY, PORT, EAS_BUILD_PROFILE = 'development' } = environment;
if (EAS_BUILD_PROFILE !== 'development' && !API_URL?.startsWith('https:')) {
  throw new Error(`Profile "${EAS_BUILD_PROFILE}" needs an https API_URL, received "${API_URL}"`);
}

const APPLICATION_ID = 'app.fernmile';
const DEFAULT_API_PORT = 3000;
const BRAND_COLOR = '#2E7D32';
const DARK_BACKGROUND_COLOR = '#121412';

const ROUTE_FILE_TYPES = [
  { extension: 'gpx', mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' },
  { extension: 'tcx', mimeType: 'application/vnd.garmin.tcx+xml', uti: 'com.garmin.tcx' },
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    uti: 'com.google.earth.kml',
  },
  { extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz', uti: 'com.google.earth.kmz' },
];
/** Android's mail and chat apps label a route file with one of these, and hide its extension. */
const GENERIC_MIME_TYPES = [
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

/** expo-notifications' dependencies declare these for push messages and launcher badges. */
const UNUSED_NOTIFICATION_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Share links are `https://HOST/s/TOKEN`. Both systems verify only https hosts. */
const shareLinkHosts = API_URL?.startsWith('https:') ? [new URL(API_URL).hostname] : [];

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
  associatedDomains: shareLinkHosts.map((host) => `applinks:${host}`),
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // For speech with a locked screen. expo-location adds `location`.
    UIBackgroundModes: ['audio'],
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Route',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ROUTE_FILE_TYPES.map(({ uti }) => uti),
      },
    ],
    UTImportedTypeDeclarations: ROUTE_FILE_TYPES.map(({ extension, mimeType, uti }) => ({
      UTTypeIdentifier: uti,
      UTTypeDescription: `${extension.toUpperCase()} route`,
      UTTypeConformsTo: [mimeType.endsWith('+xml') ? 'public.xml' : 'public.data'],
      UTTypeTagSpecification: {
        'public.filename-extension': [extension],
        'public.mime-type': [mimeType],
      },
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/monochrome-icon.png',
    backgroundColor: BRAND_COLOR,
  },
  // expo-task-manager persists its jobs, and crashes without this permission.
  permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  // Added by the project template or by libraries, for features that the app does not use.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    ...UNUSED_NOTIFICATION_PERMISSIONS,
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: [...ROUTE_FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES].map(
        (mimeType) => ({ scheme: 'content', mimeType }),
      ),
    },
    ...shareLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['DEFAULT', 'BROWSABLE'],
      data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
    })),
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: 'NextTurn',
      label: 'Next turn',
      description: 'Shows your next turn while you navigate',
      minWidth: '250dp',
      minHeight: '80dp',
      targetCellWidth: 4,
      targetCellHeight: 1,
      resizeMode: 'horizontal|vertical',
      // Android's minimum. It clears an instruction that a killed process has left.
      updatePeriodMillis: 1_800_000,
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  [
    'expo-splash-screen',
    {
      image: './assets/adaptive-icon.png',
      imageWidth: 288,
      backgroundColor: BRAND_COLOR,
      dark: { image: './assets/adaptive-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Fernmile uses your location to show routes near you and to guide you along them.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isAndroidBackgroundLocationEnabled: false,
      androidForegroundServiceIcon: './assets/notification-icon.png',
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  // Its backup rules also keep downloaded tiles out of Android backups.
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-widgets',
    { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}` },
  ],
  ['react-native-android-widget', androidWidgets],
  ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
];

const buildSettings: BuildSettings = {
  apiUrl: API_URL,
  developmentApiPort: Number(PORT || DEFAULT_API_PORT),
  hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
};

const config: ExpoConfig = {
  name: 'Fernmile',
  slug: 'fernmile',
  scheme: 'fernmile',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The screen navigator locks every screen except Navigation to portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios,
  android,
  plugins,
  extra: buildSettings,
};

/** Expo's plugins always declare background fetch and push messages, and the app uses neither. */
function removeUnusedIosCapabilities(baseConfig: ExpoConfig): ExpoConfig {
  const configWithoutFetch = withInfoPlist(baseConfig, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });
  return withEntitlementsPlist(configWithoutFetch, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

export default removeUnusedIosCapabilities(config);
