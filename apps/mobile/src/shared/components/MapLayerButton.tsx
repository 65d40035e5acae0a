import { type ReactNode, useState } from 'react';

import { useAppContext } from '../appContext';
import { usePreference } from '../hooks';
import type { Preferences } from '../store/preferencesStore';
import type { Choice } from './ChoiceList';
import { ChoiceSheet } from './ChoiceSheet';
import { MapButton } from './MapButton';

const MAP_LAYERS: Choice<Preferences['mapLayer']>[] = [
  {
    value: 'outdoor',
    label: 'Outdoor',
    description: 'Paths, tracks and contour lines, where Fernmile has a map',
    icon: 'image-filter-hdr',
  },
  {
    value: 'standard',
    label: 'Standard',
    description: 'Your phone’s street map',
    icon: 'map-outline',
  },
];

export function MapLayerButton(): ReactNode {
  const { preferencesStore } = useAppContext();
  const selectedLayer = usePreference('mapLayer');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MapButton
        icon="layers-outline"
        accessibilityLabel="Map style"
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title="Map style"
        choices={MAP_LAYERS}
        selectedValue={selectedLayer}
        onSelect={(mapLayer) => void preferencesStore.setState({ mapLayer })}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
