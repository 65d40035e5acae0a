import type { Place } from '@fernmile/contracts';
import { type LatLon, toLatLon, toPosition } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCalculatedLine } from '../hooks/useCalculatedLine';
import { usePlannerCamera } from '../hooks/usePlannerCamera';
import { usePlanSelection } from '../hooks/usePlanSelection';
import { useWaypointDrag } from '../hooks/useWaypointDrag';
import { addWaypoint, hasLine } from '../services/plan';
import { usePlan, usePlannerService } from '../services/plannerService';
import { BottomPanel } from './BottomPanel';
import { CalculationArea } from './CalculationArea';
import { FailurePrompt } from './FailurePrompt';
import { PANEL_CONTENT_HEIGHT } from './PanelPrompt';
import { PlacePicker } from './PlacePicker';
import { PlanDetailsSheet } from './PlanDetailsSheet';
import { PlanMap } from './PlanMap';
import { PlanMapOverlay, usePlanMapPadding } from './PlanMapOverlay';
import { PlanProposalDialog } from './PlanProposalDialog';
import { PlanStartPrompt } from './PlanStartPrompt';
import { PlanSummary } from './PlanSummary';
import { PlanToolbar } from './PlanToolbar';
import { SelectionPrompt } from './SelectionPrompt';

export function PlanEditor(): ReactNode {
  const mapPadding = usePlanMapPadding();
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
          padding={mapPadding}
          line={line}
          drag={drag}
          selection={selection}
          onSelect={setSelection}
        />
        <PlanMapOverlay
          onSearch={() => setOpenSheet('search')}
          onShowPlan={() => camera.showPlan(plan)}
          onLocate={offerUserPosition}
          onZoom={camera.changeZoom}
        />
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
