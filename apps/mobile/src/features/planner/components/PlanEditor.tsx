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
import { EditedRouteNotice } from './EditedRouteNotice';
import { FailurePrompt } from './FailurePrompt';
import { PANEL_CONTENT_HEIGHT } from './PanelPrompt';
import { PlacePicker } from './PlacePicker';
import { PlanDetailsSheet } from './PlanDetailsSheet';
import { PlanMap } from './PlanMap';
import { OPTIONS_BAR_HEIGHT, PlanOptionsBar } from './PlanOptionsBar';
import { PlanProposalDialog } from './PlanProposalDialog';
import { PlanStartPrompt } from './PlanStartPrompt';
import { PlanSummary } from './PlanSummary';
import { PlanToolbar } from './PlanToolbar';
import { SelectionPrompt } from './SelectionPrompt';

export function PlanEditor(): ReactNode {
  const topInset = useSafeAreaInsets().top + spacing.sm;
  const plan = usePlan();
  const { editPlan } = usePlannerService();
  const drag = useWaypointDrag();
  const line = useCalculatedLine(plan, drag.draggedPlan);
  const camera = usePlannerCamera(plan, line);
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

  function renderPanelContent(): ReactNode {
    if (selection && selection.kind !== 'profile' && !drag.draggedPlan) {
      return <SelectionPrompt selection={selection} onClose={() => setSelection(null)} />;
    }
    if (line.failure) {
      const { failure, isCalculating, retryCalculation } = line;
      return (
        <FailurePrompt failure={failure} isRetrying={isCalculating} onRetry={retryCalculation} />
      );
    }
    if (!hasLine(plan)) {
      return (
        <PlanStartPrompt
          viewport={camera.viewport}
          onSearch={() => setOpenSheet('search')}
          onShowArea={camera.showArea}
        />
      );
    }
    return (
      <CalculationArea minHeight={PANEL_CONTENT_HEIGHT} isCalculating={line.isCalculating}>
        <PlanSummary draft={line.draft} selection={selection} onSelect={setSelection} />
      </CalculationArea>
    );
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
                    onPress={() => camera.showPlan(plan)}
                  />
                </>
              )}
            </View>
            <View style={styles.controlColumn}>
              <MapLocateButton onLocate={offerUserPosition} />
              <MapZoomButtons onZoom={camera.changeZoom} />
              <MapLayerButton />
            </View>
          </View>
        </View>
      </View>
      <BottomPanel>
        {renderPanelContent()}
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
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controlColumn: { gap: spacing.sm },
});
