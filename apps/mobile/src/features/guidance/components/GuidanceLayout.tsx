import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../shared/design';
import type { MapPadding, MapViewHandle } from '../../../shared/ports';
import { DirectionsBanner } from './DirectionsBanner';
import { GuidanceControls } from './GuidanceControls';
import { GuidanceMap } from './GuidanceMap';
import { RecenterButton } from './RecenterButton';
import { SessionNotice } from './SessionNotice';
import { TripPanel } from './TripPanel';

const EDGE_MARGIN = spacing.md;
const MAX_COLUMN_WIDTH = 380;
/** The arrow sits this far down the map above the bottom card, so that most of it shows the way ahead. */
const ARROW_HEIGHT_RATIO = 0.78;

/** The map keeps its position in the tree in both orientations, so that rotation does not remount it. */
export function GuidanceLayout({ onEnd }: { onEnd: () => void }): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const isLandscape = width > height;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, width / 2 - insets.left - EDGE_MARGIN);

  const mapPadding = useMemo((): MapPadding => {
    const bottom = insets.bottom + (isLandscape ? 0 : cardHeight + EDGE_MARGIN);
    return {
      top: Math.round((height - bottom) * (2 * ARROW_HEIGHT_RATIO - 1)),
      right: insets.right,
      bottom,
      left: insets.left + (isLandscape ? columnWidth + EDGE_MARGIN : 0),
    };
  }, [cardHeight, columnWidth, height, insets, isLandscape]);

  return (
    <View style={styles.screen}>
      <GuidanceMap mapRef={mapRef} padding={mapPadding} />
      <View style={[styles.overlay, insets]}>
        {isLandscape && (
          <View testID="guidance-side-column" style={[styles.sideColumn, { width: columnWidth }]}>
            <DirectionsBanner />
            <TripPanel onEnd={onEnd} />
          </View>
        )}
        <View style={styles.mapColumn}>
          {!isLandscape && <DirectionsBanner />}
          <SessionNotice />
          <View style={styles.controls}>
            <GuidanceControls onZoom={(deltaZoom) => mapRef.current?.changeZoom(deltaZoom)} />
            <RecenterButton />
          </View>
          {!isLandscape && (
            <TripPanel
              onEnd={onEnd}
              onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: EDGE_MARGIN,
    pointerEvents: 'box-none',
  },
  sideColumn: { justifyContent: 'space-between', gap: spacing.sm, pointerEvents: 'box-none' },
  mapColumn: { flex: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  // The margin keeps the map's credit and the provider's logo uncovered.
  controls: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    marginBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
});
