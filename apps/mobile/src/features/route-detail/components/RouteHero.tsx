import type { Route } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapButton, Touchable } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useDownloadTileSource } from '../../downloads';
import { RoutePreviewMap } from '../../routes';

const HERO_HEIGHT = 280;
/** The summary card covers this much of the map. */
const CARD_OVERLAP = 24;

export function RouteHero({
  route,
  onOpenMap,
}: {
  route: Route;
  onOpenMap: () => void;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const tileSource = useDownloadTileSource(route.id);
  return (
    <View style={[styles.hero, { height: HERO_HEIGHT + insets.top }]}>
      <RoutePreviewMap
        geometry={route.geometry}
        tileSource={tileSource}
        padding={{ top: insets.top + spacing.lg, right: 0, bottom: CARD_OVERLAP, left: 0 }}
      />
      <Touchable aria-hidden tabIndex={-1} onPress={onOpenMap} style={StyleSheet.absoluteFill} />
      <MapButton
        icon="arrow-expand"
        accessibilityLabel="Open the full map"
        onPress={onOpenMap}
        style={[styles.expandButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: -CARD_OVERLAP },
  expandButton: { position: 'absolute', right: spacing.gutter },
});
