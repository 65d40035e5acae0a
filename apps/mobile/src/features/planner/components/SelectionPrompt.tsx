import type { ReactNode } from 'react';

import type { AppButtonProps } from '../../../shared/components';
import type { PlanSelection } from '../hooks/usePlanSelection';
import { addWaypoint, hasLine, insertWaypoint, removeWaypoint, toggleLoop } from '../services/plan';
import { getWaypointName } from '../services/planMapFeatures';
import { usePlan, usePlannerService } from '../services/plannerService';
import { PanelPrompt } from './PanelPrompt';

interface SelectionPromptProps<Kind = 'waypoint' | 'line' | 'user'> {
  selection: Extract<PlanSelection, { kind: Kind }>;
  onClose: () => void;
}

function WaypointPrompt({
  selection: { index },
  onClose,
}: SelectionPromptProps<'waypoint'>): ReactNode {
  const currentPlan = usePlan();
  const { editPlan } = usePlannerService();
  const buttons: AppButtonProps[] = [
    {
      label: 'Remove',
      icon: 'trash-can-outline',
      variant: 'destructiveTint',
      onPress: () => editPlan((plan) => removeWaypoint(plan, index)),
    },
  ];
  if (index === 0 && hasLine(currentPlan) && !currentPlan.isLoop) {
    buttons.push({
      label: 'Finish here',
      icon: 'sync',
      variant: 'selection',
      onPress: () => editPlan(toggleLoop),
    });
  }
  return (
    <PanelPrompt
      title={getWaypointName(currentPlan, index)}
      message="To move it, touch and hold it, then drag."
      buttons={buttons}
      onClose={onClose}
    />
  );
}

/** A tap on the line is ambiguous: an out-and-back route continues along its own line. */
function LinePrompt({ selection, onClose }: SelectionPromptProps<'line'>): ReactNode {
  const { legIndex, position } = selection;
  const { isLoop, waypoints } = usePlan();
  const { editPlan } = usePlannerService();
  const insertButton: AppButtonProps = {
    label: 'Insert here',
    variant: 'selection',
    onPress: () => editPlan((plan) => insertWaypoint(plan, legIndex + 1, position)),
  };
  const appendButton: AppButtonProps = {
    label: 'Add as finish',
    variant: 'neutral',
    onPress: () => editPlan((plan) => addWaypoint(plan, position)),
  };
  return (
    <PanelPrompt
      title="New waypoint"
      message={`Between waypoints ${legIndex + 1} and ${((legIndex + 1) % waypoints.length) + 1}`}
      buttons={isLoop ? [insertButton] : [appendButton, insertButton]}
      onClose={onClose}
    />
  );
}

function UserPositionPrompt({
  selection: { position },
  onClose,
}: SelectionPromptProps<'user'>): ReactNode {
  const { waypoints } = usePlan();
  const { editPlan } = usePlannerService();
  const button: AppButtonProps = {
    label: waypoints.length === 0 ? 'Start here' : 'Finish here',
    variant: 'selection',
    onPress: () => editPlan((plan) => addWaypoint(plan, position)),
  };
  return (
    <PanelPrompt
      title="Your location"
      message="Use it as a waypoint."
      buttons={[button]}
      onClose={onClose}
    />
  );
}

export function SelectionPrompt({ selection, onClose }: SelectionPromptProps): ReactNode {
  switch (selection.kind) {
    case 'waypoint':
      return <WaypointPrompt selection={selection} onClose={onClose} />;
    case 'line':
      return <LinePrompt selection={selection} onClose={onClose} />;
    case 'user':
      return <UserPositionPrompt selection={selection} onClose={onClose} />;
  }
}
