import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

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
  const { MapView, config } = useDependencies();
  const mapLayer = usePreference('mapLayer');
  const chosenTileSource = useMemo(
    (): TileSource | null =>
      mapLayer === 'outdoor'
        ? { kind: 'remote', urlTemplate: `${config.apiUrl}/tiles/{z}/{x}/{y}.png` }
        : null,
    [mapLayer, config.apiUrl],
  );
  const { bottom = 0, right = 0 } = mapProps.padding ?? {};
  return (
    <View style={styles.container}>
      <MapView tileSource={tileSource ?? chosenTileSource} {...mapProps} />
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
