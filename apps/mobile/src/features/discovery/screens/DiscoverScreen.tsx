import type { Route } from '@fernmile/contracts';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscoverControls } from '../components/DiscoverControls';
import { DiscoverHeader } from '../components/DiscoverHeader';
import { DiscoverMap } from '../components/DiscoverMap';
import { ResultsSheet } from '../components/ResultsSheet';
import { RoutePreview } from '../components/RoutePreview';
import { useBackButton } from '../hooks/useBackButton';
import { useDiscoverCamera } from '../hooks/useDiscoverCamera';
import { useRouteSelection } from '../hooks/useRouteSelection';
import { useSheetState } from '../hooks/useSheetState';
import { HEADER_HEIGHT } from '../services/screenLayout';

export function DiscoverScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const headerHeight = insets.top + HEADER_HEIGHT;
  const sheet = useSheetState(headerHeight);
  const camera = useDiscoverCamera();
  const { references, selectCluster, clearSelection } = useRouteSelection(camera);
  const [previewedRoute, setPreviewedRoute] = useState<Route>();
  const [previewHeight, setPreviewHeight] = useState<number>();

  const isPreviewing = references.length > 0;
  const isListOpen = sheet.isFull && !isPreviewing;
  const coveredHeight = (previewedRoute && previewHeight) ?? sheet.restingHeight;
  const mapPadding = useMemo(
    () => ({ top: headerHeight, right: 0, bottom: coveredHeight, left: 0 }),
    [headerHeight, coveredHeight],
  );

  const { fitBounds } = camera;
  const previewedBox = previewedRoute?.bbox;
  useEffect(() => {
    if (previewedBox) fitBounds(previewedBox);
  }, [previewedBox, mapPadding, fitBounds]);

  useBackButton(isPreviewing || isListOpen, isPreviewing ? clearSelection : sheet.lowerSheet);

  function toggleList(): void {
    clearSelection();
    if (isListOpen) sheet.lowerSheet();
    else sheet.raiseSheet();
  }

  return (
    <View style={styles.screen} onLayout={sheet.handleScreenLayout}>
      <View aria-hidden={isListOpen} style={styles.screen}>
        <DiscoverMap
          camera={camera}
          padding={mapPadding}
          previewedRoute={previewedRoute}
          onClusterPress={selectCluster}
          onPress={clearSelection}
        />
        <DiscoverControls
          camera={camera}
          mapPadding={mapPadding}
          sheetHeights={isPreviewing ? null : sheet.heights}
          animatedSheetIndex={sheet.animatedIndex}
        />
      </View>
      <DiscoverHeader
        animatedSheetIndex={sheet.animatedIndex}
        isListOpen={isListOpen}
        onToggleList={toggleList}
      />
      {sheet.hasSpace && (
        <ResultsSheet
          index={sheet.stopIndex}
          heights={sheet.heights}
          isHidden={isPreviewing}
          animatedIndex={sheet.animatedIndex}
          onChange={sheet.handleChange}
        />
      )}
      {isPreviewing && (
        <RoutePreview
          key={references.map(({ routeId }) => routeId).join()}
          references={references}
          onRouteChange={setPreviewedRoute}
          onLayout={({ nativeEvent }) =>
            setPreviewHeight(nativeEvent.layout.height || previewHeight)
          }
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
