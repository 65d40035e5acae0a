// Checks a release build as far as that is possible without a platform SDK: the Hermes bundles,
// and the configuration of the generated Android and iOS projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import configPlugins, { type InfoPlist } from '@expo/config-plugins';
import plist from 'plist';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const API_HOST = 'fernmile.example';
const GOOGLE_MAPS_API_KEY = 'example-key';
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*(\/testing\/|\.test\.)/;

/** Gradle later merges those that libraries declare, such as POST_NOTIFICATIONS. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

function runExpo(projectDirectory: string, commandArguments: string[]): void {
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), commandArguments, {
    cwd: projectDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      API_URL: `https://${API_HOST}`,
      GOOGLE_MAPS_API_KEY,
    },
  });
}

function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

function checkBundles(outputDirectory: string): void {
  runExpo(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json')) as {
    fileMetadata: Record<string, { bundle: string }>;
  };
  for (const platform of ['android', 'ios']) {
    const { bundle } = fileMetadata[platform];
    const { sources } = JSON.parse(readText(outputDirectory, `${bundle}.map`)) as {
      sources: string[];
    };
    assert.match(bundle, /\.hbc$/);
    assert.ok(sources.includes('/apps/mobile/index.ts'), 'Expected paths relative to the root');
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
    assert.deepEqual(
      sources.filter((source) => source.includes('/react-native-web/')),
      [],
    );
    console.log(`${platform} bundle: ${sources.length} modules, none from dev/`);
  }
}

/** Prebuild edits package.json, so it runs on a copy of the project. */
function generateNativeProjects(projectDirectory: string): void {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
}

async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const { Manifest } = configPlugins.AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = (document.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const apiKey = Manifest.getMainApplicationMetaDataValue(
    document,
    'com.google.android.geo.API_KEY',
  );
  assert.equal(apiKey, GOOGLE_MAPS_API_KEY);
  const receivers = Manifest.getMainApplicationOrThrow(document).receiver ?? [];
  assert.deepEqual(
    receivers.map(({ $ }) => $['android:name']),
    ['.widget.NextTurn'],
  );

  const activity = Manifest.getMainActivityOrThrow(document);
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  const intentFilters = JSON.stringify(activity['intent-filter']);
  for (const value of ['fernmile', API_HOST, '/s/', 'application/gpx+xml']) {
    assert.ok(intentFilters.includes(`"${value}"`), `No intent filter has the value "${value}"`);
  }
  console.log(
    `AndroidManifest.xml: ${permissions.length} permissions, widget and links as expected`,
  );
}

function checkIosConfiguration(projectDirectory: string): void {
  const info = plist.parse(readText(projectDirectory, 'ios/Fernmile/Info.plist')) as InfoPlist;
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    // For expo-dev-client, whose build phase removes it from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  assert.deepEqual(info.UIBackgroundModes, ['audio', 'location']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assert.ok(info.UISupportedInterfaceOrientations?.includes('UIInterfaceOrientationLandscapeLeft'));
  assert.match(JSON.stringify(info.CFBundleURLTypes), /"fernmile"/);
  assert.match(JSON.stringify(info.CFBundleDocumentTypes), /"com\.topografix\.gpx"/);

  const entitlements = plist.parse(
    readText(projectDirectory, 'ios/Fernmile/Fernmile.entitlements'),
  );
  assert.deepEqual(entitlements, {
    'com.apple.developer.associated-domains': [`applinks:${API_HOST}`],
    'com.apple.security.application-groups': ['group.app.fernmile'],
  });
  console.log('Info.plist and entitlements: as expected');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'fernmile-native-'));
try {
  generateNativeProjects(temporaryDirectory);
  await checkAndroidManifest(temporaryDirectory);
  checkIosConfiguration(temporaryDirectory);
  checkBundles(path.join(temporaryDirectory, 'bundles'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
