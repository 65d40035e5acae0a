import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../design';
import { usePreference } from '../hooks';
import { type MapViewProps, type TileSource, useDependencies } from '../ports';
import { AppText } from './AppText';

/**
 * The injected map with the data credit, filling its parent. It shows the user's chosen layer
 * unless `tileSource` supplies a download's tiles.
 */
export function AppMap({ tileSource, ...mapProps }: MapViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { MapView, config } = useDependencies();
  const mapLayer = usePreference('mapLayer');
  const chosenTileSource = useMemo(
    (): TileSource | null =>
      mapLayer === 'outdoor'
        ? { kind: 'remote', urlTemplate: `${config.apiUrl}/tiles/{z}/{x}/{y}.png` }
        : null,
    [mapLayer, config.apiUrl],
  );
  const { top = 0, bottom = 0, right = 0 } = mapProps.padding ?? {};
  return (
    <View style={styles.container}>
      <MapView tileSource={tileSource ?? chosenTileSource} {...mapProps} />
      <View style={[styles.statusBarScrim, { height: Math.min(insets.top, top) }]} />
      <View style={[styles.credit, { bottom, right }]}>
        <AppText variant="caption" allowFontScaling={false} style={styles.creditText}>
          © OpenStreetMap contributors
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, overflow: 'hidden' },
  // The outdoor map is light in dark mode too, when the status bar's text is white.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: palette.surface,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  credit: {
    position: 'absolute',
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: palette.surface,
    opacity: 0.8,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10, fontWeight: '400' },
}));
