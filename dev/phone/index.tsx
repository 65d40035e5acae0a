import {
  connectSimulation,
  createCanvasMapView,
  SimulatedLocationSource,
  SimulationPanel,
} from '@fernmile/fakes';
import { canShowNativeMap, createPhoneDependencies } from '@fernmile/mobile/src/adapters';
import { createApp } from '@fernmile/mobile/src/bootstrap';
import { registerRootComponent } from 'expo';
import { File, Paths } from 'expo-file-system';
import type { ReactNode } from 'react';

const FIX_INTERVAL_MS = 1000;
/** In the first sample region. */
const MONACO = { lat: 43.7384, lon: 7.4246 };

function readLocalTile(path: string): Uint8Array | null {
  const file = new File(Paths.document, path);
  return file.exists ? file.bytesSync() : null;
}

const dependencies = createPhoneDependencies();
const locationSource = new SimulatedLocationSource(MONACO);
const { App, services } = createApp({
  ...dependencies,
  locationSource,
  MapView: canShowNativeMap() ? dependencies.MapView : createCanvasMapView({ readLocalTile }),
});

connectSimulation(locationSource, services);
setInterval(() => locationSource.emitNextFix(), FIX_INTERVAL_MS);

function AppWithSimulatedGps(): ReactNode {
  return (
    <>
      <App />
      <SimulationPanel locationSource={locationSource} />
    </>
  );
}

registerRootComponent(AppWithSimulatedGps);
