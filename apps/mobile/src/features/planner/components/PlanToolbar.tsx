import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppButton, AppText, Icon, Touchable } from '../../../shared/components';
import { type IconName, spacing } from '../../../shared/design';
import { useRootNavigation } from '../../../shared/navigator';
import type { CalculatedLine } from '../hooks/useCalculatedLine';
import { hasLine, reversePlan, toggleLoop } from '../services/plan';
import { usePlannerService } from '../services/plannerService';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isEnabled: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, isEnabled, isChecked, onPress }: ToolButtonProps): ReactNode {
  const color = isChecked ? 'selection' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={!isEnabled}
      onPress={() => onPress()}
      style={styles.tool}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface PlanToolbarProps {
  line: CalculatedLine;
  onShowDetails: () => void;
}

export function PlanToolbar({ line, onShowDetails }: PlanToolbarProps): ReactNode {
  const navigation = useRootNavigation();
  const { historyStore, editPlan, undoEdit, redoEdit } = usePlannerService();
  const { plan, undoStack, redoStack } = useStore(historyStore);

  function openEditor(): void {
    if (!line.draft) return;
    const { activity, preference, editedRouteId } = plan;
    const draft = { source: 'planned', activity, preference, details: line.draft } as const;
    navigation.navigate(
      'RouteEditor',
      editedRouteId ? { routeId: editedRouteId, draft } : { draft },
    );
  }

  return (
    <View style={styles.toolbar}>
      <ToolButton icon="undo" label="Undo" isEnabled={undoStack.length > 0} onPress={undoEdit} />
      <ToolButton icon="redo" label="Redo" isEnabled={redoStack.length > 0} onPress={redoEdit} />
      <ToolButton
        icon="swap-horizontal"
        label="Reverse"
        isEnabled={hasLine(plan)}
        onPress={() => editPlan(reversePlan)}
      />
      <ToolButton
        icon={plan.isLoop ? 'sync-circle' : 'sync'}
        label="Loop"
        isEnabled={hasLine(plan)}
        isChecked={plan.isLoop}
        onPress={() => editPlan(toggleLoop)}
      />
      <ToolButton
        icon="format-list-numbered"
        label="Details"
        isEnabled={plan.waypoints.length > 0}
        onPress={onShowDetails}
      />
      <AppButton
        label="Save"
        isDisabled={!line.isCurrent}
        onPress={openEditor}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  save: { minWidth: 80, marginLeft: spacing.sm },
});
