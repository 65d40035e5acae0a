import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MapButton, MapZoomButtons } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useGuidanceService } from '../hooks/useGuidanceService';

export function GuidanceControls({ onZoom }: { onZoom: (deltaZoom: number) => void }): ReactNode {
  const service = useGuidanceService();
  const { isVoiceOn, isProfileOn } = useStore(service.togglesStore);
  return (
    <View style={styles.column}>
      <MapButton
        icon={isVoiceOn ? 'volume-high' : 'volume-off'}
        color={isVoiceOn ? 'text' : 'error'}
        accessibilityLabel={isVoiceOn ? 'Turn voice off' : 'Turn voice on'}
        onPress={() => service.toggleVoice()}
      />
      <MapButton
        icon="chart-areaspline"
        color={isProfileOn ? 'onFill' : 'text'}
        fillColor={isProfileOn ? 'selection' : 'surface'}
        accessibilityLabel={isProfileOn ? 'Hide elevation profile' : 'Show elevation profile'}
        onPress={() => service.toggleProfile()}
      />
      <MapZoomButtons onZoom={onZoom} />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a short screen the buttons continue in a second column, toward the middle.
  column: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
