import type { Poi, Route } from '@fernmile/contracts';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppButton,
  AppText,
  ElevationChart,
  ModalSheet,
  Notice,
  SectionCard,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { POI_CATEGORY_LABELS } from '../../../shared/format';
import { useRootNavigation } from '../../../shared/navigator';
import { HazardSection, SurfaceSection } from '../../routes';
import { DescriptionSection } from './DescriptionSection';
import { DirectionsSection } from './DirectionsSection';
import { PoiSection } from './PoiSection';
import { PoiSummary } from './PoiSummary';
import { RouteActions } from './RouteActions';
import { RouteHero } from './RouteHero';
import { RouteSummaryCard } from './RouteSummaryCard';

/** Everything that scrolls on Route Detail. */
export const RouteSections = memo(function RouteSections({
  route,
  shareToken,
}: {
  route: Route;
  shareToken?: string;
}): ReactNode {
  const navigation = useRootNavigation();
  const [selectedPoi, setSelectedPoi] = useState<Poi | null>(null);
  const reference = { routeId: route.id, shareToken };

  function showPoiOnMap(poi: Poi): void {
    setSelectedPoi(null);
    navigation.navigate('RouteMap', { ...reference, poiId: poi.id });
  }

  return (
    <>
      <RouteHero route={route} onOpenMap={() => navigation.navigate('RouteMap', reference)} />
      <View style={styles.sections}>
        <RouteSummaryCard route={route} />
        {route.isUnpublished && (
          <Notice message="A moderator has unpublished this route. Other members cannot see it." />
        )}
        <RouteActions route={route} shareToken={shareToken} />
        <DescriptionSection route={route} />
        <SectionCard title="Elevation">
          <ElevationChart geometry={route.geometry} height={140} showsDistanceAxis />
        </SectionCard>
        <HazardSection hazards={route.hazards} />
        <SurfaceSection surfaces={route.surfaces} />
        <PoiSection pois={route.pois} onSelect={setSelectedPoi} />
        <DirectionsSection
          instructions={route.instructions}
          onShowAll={() => navigation.navigate('Directions', reference)}
        />
      </View>
      {selectedPoi && (
        <ModalSheet
          isVisible
          title={POI_CATEGORY_LABELS[selectedPoi.category]}
          onDismiss={() => setSelectedPoi(null)}
        >
          <PoiSummary poi={selectedPoi} />
          {selectedPoi.description !== undefined && (
            <AppText selectable>{selectedPoi.description}</AppText>
          )}
          <AppButton
            label="Show on map"
            icon="map-marker-outline"
            isLarge
            onPress={() => showPoiOnMap(selectedPoi)}
          />
        </ModalSheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});
