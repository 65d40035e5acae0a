import type { LatLon } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';

import { useShowToast } from '../hooks';
import { useDependencies } from '../ports';
import { ConfirmDialog } from './ConfirmDialog';
import { MapButton } from './MapButton';

/** Asks for location access where needed, and explains a refusal. */
export function MapLocateButton({ onLocate }: { onLocate: (position: LatLon) => void }): ReactNode {
  const { locationSource, appLifecycle } = useDependencies();
  const showToast = useShowToast();
  const [needsSettings, setNeedsSettings] = useState(false);

  async function locateDevice(): Promise<void> {
    const access = await locationSource.requestAccess();
    if (access === 'blocked' || access === 'services_off') setNeedsSettings(true);
    if (access !== 'precise' && access !== 'approximate') return;
    const position = await locationSource.getCurrentPosition();
    if (position) onLocate(position);
    else showToast('Could not find your location. Try again in the open.');
  }

  return (
    <>
      <MapButton
        icon="crosshairs-gps"
        color="selection"
        accessibilityLabel="Show my location"
        onPress={() => void locateDevice()}
      />
      <ConfirmDialog
        isVisible={needsSettings}
        title="Location is off"
        message="Turn on location for Fernmile in your phone’s settings to see where you are."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        onConfirm={() => {
          setNeedsSettings(false);
          void appLifecycle.openSystemSettings();
        }}
        onCancel={() => setNeedsSettings(false)}
      />
    </>
  );
}
