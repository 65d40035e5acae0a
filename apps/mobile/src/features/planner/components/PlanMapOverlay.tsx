import type { LatLon } from '@fernmile/geometry';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MapButton,
  MapLayerButton,
  MapLocateButton,
  MapZoomButtons,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import type { MapPadding } from '../../../shared/ports';
import { hasLine } from '../services/plan';
import { usePlan } from '../services/plannerService';
import { PANEL_OVERLAP } from './BottomPanel';
import { EditedRouteBar } from './EditedRouteBar';
import { BAR_HEIGHT, PlanOptionsBar } from './PlanOptionsBar';

/** The edges of the map that the overlay's bars and the bottom panel cover. */
export function usePlanMapPadding(): MapPadding {
  const barCount = usePlan().editedRouteId ? 2 : 1;
  const top = useSafeAreaInsets().top + barCount * (spacing.sm + BAR_HEIGHT);
  return { top, right: 0, bottom: PANEL_OVERLAP, left: 0 };
}

interface PlanMapOverlayProps {
  onSearch: () => void;
  onShowPlan: () => void;
  onLocate: (position: LatLon) => void;
  onZoom: (deltaZoom: number) => void;
}

export function PlanMapOverlay({
  onSearch,
  onShowPlan,
  onLocate,
  onZoom,
}: PlanMapOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const plan = usePlan();
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <PlanOptionsBar />
      {plan.editedRouteId && <EditedRouteBar routeId={plan.editedRouteId} />}
      <View style={styles.controls}>
        <View style={styles.controlColumn}>
          <MapLayerButton />
          {hasLine(plan) && (
            <>
              <MapButton icon="magnify" accessibilityLabel="Find a place" onPress={onSearch} />
              <MapButton
                icon="fit-to-screen-outline"
                accessibilityLabel="Show the whole route"
                onPress={onShowPlan}
              />
            </>
          )}
        </View>
        <View style={styles.controlColumn}>
          <MapLocateButton onLocate={onLocate} />
          <MapZoomButtons onZoom={onZoom} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controlColumn: { gap: spacing.sm },
});
