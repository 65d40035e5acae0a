import '@expo/metro-runtime';

import {
  connectSimulation,
  createCanvasMapView,
  createFakeDevice,
  FakeTokenStore,
  SimulatedLocationSource,
  SimulationPanel,
} from '@fernmile/fakes';
import { createBrowserFileStore } from '@fernmile/fakes/src/browserFileStore';
import { version } from '@fernmile/mobile/package.json';
import { createApp } from '@fernmile/mobile/src/bootstrap';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { browserFilePicker, browserShareSheet, localStorageStore } from './browserFakes';

const FIX_INTERVAL_MS = 1000;
const MONACO_LAT_LON = '43.7384,7.4246';

// docs/development.md lists these URL parameters.
const urlParameters = new URLSearchParams(window.location.search);
const [lat, lon] = (urlParameters.get('position') ?? MONACO_LAT_LON).split(',').map(Number);
const apiUrl =
  urlParameters.get('api') ?? String(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000');

const device = createFakeDevice();
const fileStore = createBrowserFileStore();
const locationSource = new SimulatedLocationSource({ lat, lon });
if (urlParameters.get('location') === 'denied') locationSource.access = 'blocked';
device.linkSource.initialUrl = urlParameters.get('link');

const { App, services } = createApp({
  ...device,
  config: { apiUrl, appVersion: version },
  httpAdapter: device.networkMonitor.gateCall(axios.getAdapter('xhr')),
  MapView: createCanvasMapView({ readLocalTile: (path) => fileStore.readLocalTile(path) }),
  locationSource,
  fileStore,
  keyValueStore: localStorageStore,
  tokenStore: new FakeTokenStore(localStorageStore),
  filePicker: browserFilePicker,
  shareSheet: browserShareSheet,
});

connectSimulation(locationSource, services);
setInterval(() => locationSource.emitNextFix(), FIX_INTERVAL_MS);
document.addEventListener('visibilitychange', () =>
  device.appLifecycle.setForeground(!document.hidden),
);
// For the browser's console and for end-to-end tests.
Object.assign(window, { simulatedDevice: { ...device, locationSource } });

function Preview(): ReactNode {
  return (
    <>
      <App />
      {urlParameters.get('controls') !== 'off' && (
        <SimulationPanel
          locationSource={locationSource}
          networkMonitor={device.networkMonitor}
          speechOutput={device.speechOutput}
        />
      )}
    </>
  );
}

registerRootComponent(Preview);
