import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type AppButtonProps,
  ButtonRow,
  ModalSheet,
  SectionCard,
} from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { HazardSection, SurfaceSection } from '../../routes';
import type { CalculatedLine } from '../hooks/useCalculatedLine';
import { clearPlan } from '../services/plan';
import { usePlan, usePlannerService } from '../services/plannerService';
import { WaypointList } from './WaypointList';

interface PlanDetailsSheetProps {
  line: CalculatedLine;
  isVisible: boolean;
  onDismiss: () => void;
}

export function PlanDetailsSheet({ line, isVisible, onDismiss }: PlanDetailsSheetProps): ReactNode {
  const { editedRouteId } = usePlan();
  const { editPlan } = usePlannerService();
  const draft = line.isCurrent ? line.draft : null;
  const clearButton: AppButtonProps = {
    label: 'Clear plan',
    variant: 'destructiveTint',
    onPress: () => {
      editPlan(clearPlan);
      onDismiss();
    },
  };
  const detachButton: AppButtonProps = {
    label: 'Make it a new route',
    variant: 'neutral',
    onPress: () => {
      editPlan((plan) => ({ ...plan, editedRouteId: null }));
      onDismiss();
    },
  };

  return (
    <ModalSheet isVisible={isVisible} title="Plan details" onDismiss={onDismiss}>
      <View style={styles.sections}>
        <SectionCard>
          <WaypointList draft={draft} />
          <ButtonRow buttons={editedRouteId ? [clearButton, detachButton] : [clearButton]} />
        </SectionCard>
        {/* The previous line's sections stay during a calculation, so that the rows do not move. */}
        {line.draft && <SurfaceSection surfaces={line.draft.surfaces} />}
        {line.draft && <HazardSection hazards={line.draft.hazards} />}
      </View>
    </ModalSheet>
  );
}

// Each section has its own padding.
const styles = StyleSheet.create({ sections: { margin: -spacing.lg } });
