import type { Place } from '@fernmile/contracts';
import { type LatLon, toLatLon, toPosition } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MapButton,
  MapLayerButton,
  MapLocateButton,
  MapZoomButtons,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useCalculatedLine } from '../hooks/useCalculatedLine';
import { usePlannerCamera } from '../hooks/usePlannerCamera';
import { usePlanSelection } from '../hooks/usePlanSelection';
import { useWaypointDrag } from '../hooks/useWaypointDrag';
import { addWaypoint, hasLine } from '../services/plan';
import { usePlan, usePlannerService } from '../services/plannerService';
import { BottomPanel, PANEL_OVERLAP } from './BottomPanel';
import { CalculationArea } from './CalculationArea';
import { CoverageCard } from './CoverageCard';
import { EditedRouteNotice } from './EditedRouteNotice';
import { FailureCard } from './FailureCard';
import { PlacePicker } from './PlacePicker';
import { PlanDetailsSheet } from './PlanDetailsSheet';
import { PlanMap } from './PlanMap';
import { OPTIONS_BAR_HEIGHT, PlanOptionsBar } from './PlanOptionsBar';
import { PlanProposalDialog } from './PlanProposalDialog';
import { PlanStartPrompt } from './PlanStartPrompt';
import { PlanSummary } from './PlanSummary';
import { PlanToolbar } from './PlanToolbar';
import { SelectionCard } from './SelectionCard';

const SUMMARY_HEIGHT = 108;
/** Keeps cards above the map's credits. */
const CREDIT_HEIGHT = 32;

export function PlanEditor(): ReactNode {
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const plan = usePlan();
  const { editPlan } = usePlannerService();
  const camera = usePlannerCamera(plan);
  const drag = useWaypointDrag();
  const line = useCalculatedLine(plan, drag.draggedPlan);
  const [selection, setSelection] = usePlanSelection(plan);
  const [openSheet, setOpenSheet] = useState<'details' | 'search' | null>(null);

  function offerUserPosition(position: LatLon): void {
    camera.showUserPosition(position);
    if (!hasLine(plan)) setSelection({ kind: 'user', position: toPosition(position) });
  }

  function addPlace(place: Place): void {
    setOpenSheet(null);
    if (place.featureType === 'country' || place.featureType === 'region') {
      camera.showArea(place.bbox);
      return;
    }
    const extendedPlan = addWaypoint(plan, toPosition(place));
    editPlan(() => extendedPlan);
    camera.showPlan(extendedPlan);
  }

  function renderCard(): ReactNode {
    if (drag.draggedPlan) return null;
    if (selection && selection.kind !== 'profile') {
      return <SelectionCard selection={selection} onClose={() => setSelection(null)} />;
    }
    if (line.failure) {
      const { failure, isCalculating, retryCalculation } = line;
      return (
        <FailureCard failure={failure} isRetrying={isCalculating} onRetry={retryCalculation} />
      );
    }
    if (plan.waypoints.length > 0 || !camera.viewport) return null;
    return <CoverageCard viewport={camera.viewport} onShowPosition={camera.showPosition} />;
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <PlanMap
          {...camera.mapProps}
          padding={{ top: topInset + OPTIONS_BAR_HEIGHT, right: 0, bottom: PANEL_OVERLAP, left: 0 }}
          line={line}
          drag={drag}
          selection={selection}
          onSelect={setSelection}
        />
        <View style={[styles.overlay, { top: topInset }]}>
          <PlanOptionsBar />
          {plan.editedRouteId && <EditedRouteNotice routeId={plan.editedRouteId} />}
          <View style={styles.controls}>
            <View style={styles.controlColumn}>
              {hasLine(plan) && (
                <>
                  <MapButton
                    icon="magnify"
                    accessibilityLabel="Find a place"
                    onPress={() => setOpenSheet('search')}
                  />
                  <MapButton
                    icon="fit-to-screen-outline"
                    accessibilityLabel="Show the whole route"
                    onPress={() => camera.showPlan(plan, line.draft?.geometry)}
                  />
                </>
              )}
            </View>
            <View style={styles.controlColumn}>
              <MapLocateButton onLocate={camera.showUserPosition} />
              <MapZoomButtons onZoom={camera.changeZoom} />
              <MapLayerButton />
            </View>
          </View>
        </View>
        <View style={[styles.overlay, styles.cardOverlay]}>{renderCard()}</View>
      </View>
      <BottomPanel>
        <CalculationArea
          minHeight={SUMMARY_HEIGHT}
          isCalculating={line.isCalculating}
          isOutdated={line.failure !== null}
        >
          {hasLine(plan) ? (
            <PlanSummary draft={line.draft} selection={selection} onSelect={setSelection} />
          ) : (
            <PlanStartPrompt viewport={camera.viewport} onSearch={() => setOpenSheet('search')} />
          )}
        </CalculationArea>
        <PlanToolbar line={line} onShowDetails={() => setOpenSheet('details')} />
      </BottomPanel>
      <PlanDetailsSheet
        line={line}
        isVisible={openSheet === 'details'}
        onDismiss={() => setOpenSheet(null)}
      />
      {openSheet === 'search' && (
        <PlacePicker
          origin={camera.viewport && toLatLon(camera.viewport.center)}
          onSelect={addPlace}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      <PlanProposalDialog onLoad={camera.showPlan} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  cardOverlay: { bottom: PANEL_OVERLAP + CREDIT_HEIGHT },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controlColumn: { gap: spacing.sm },
});
