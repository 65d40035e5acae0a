import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { MapLayerButton, MapLocateButton, MapZoomButtons } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import type { MapPadding } from '../../../shared/ports';
import type { DiscoverCamera } from '../hooks/useDiscoverCamera';
import { SHEET_STOPS } from '../services/screenLayout';

/** Keeps the map's data credit uncovered. */
const BOTTOM_MARGIN = 28;

interface DiscoverControlsProps {
  camera: DiscoverCamera;
  mapPadding: MapPadding;
  /** The controls follow the sheet's edge while it is dragged; `null` while it is hidden. */
  sheetHeights: number[] | null;
  animatedSheetIndex: SharedValue<number>;
}

export function DiscoverControls({
  camera,
  mapPadding,
  sheetHeights,
  animatedSheetIndex,
}: DiscoverControlsProps): ReactNode {
  const { top, bottom } = mapPadding;
  const followSheetStyle = useAnimatedStyle(() => {
    const { collapsed, half } = SHEET_STOPS;
    const edgeHeight = sheetHeights
      ? interpolate(
          animatedSheetIndex.value,
          [collapsed, half],
          [sheetHeights[collapsed], sheetHeights[half]],
          'clamp',
        )
      : bottom;
    return { transform: [{ translateY: bottom - edgeHeight }] };
  });

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.controls, { top, bottom: bottom + BOTTOM_MARGIN }, followSheetStyle]}
    >
      <MapLocateButton onLocate={camera.showDevicePosition} />
      <MapZoomButtons
        onZoom={(deltaZoom) => {
          camera.handleUserGesture();
          camera.mapRef.current?.changeZoom(deltaZoom);
        }}
      />
      <MapLayerButton />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Stacks upward from the sheet, and wraps into a second column on a short screen.
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
  },
});
