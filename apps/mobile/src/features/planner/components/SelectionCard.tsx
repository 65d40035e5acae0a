import type { ReactNode } from 'react';

import type { AppButtonProps } from '../../../shared/components';
import type { PlanSelection } from '../hooks/usePlanSelection';
import { addWaypoint, hasLine, insertWaypoint, removeWaypoint, toggleLoop } from '../services/plan';
import { getWaypointName } from '../services/planMapFeatures';
import { usePlan, usePlannerService } from '../services/plannerService';
import { MapCard } from './MapCard';

interface SelectionCardProps<Kind = 'waypoint' | 'line' | 'user'> {
  selection: Extract<PlanSelection, { kind: Kind }>;
  onClose: () => void;
}

function WaypointCard({
  selection: { index },
  onClose,
}: SelectionCardProps<'waypoint'>): ReactNode {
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
    <MapCard
      title={getWaypointName(currentPlan, index)}
      message="To move it, touch and hold it, then drag."
      buttons={buttons}
      onClose={onClose}
    />
  );
}

/** A tap on the line is ambiguous: an out-and-back route continues along its own line. */
function LineCard({ selection, onClose }: SelectionCardProps<'line'>): ReactNode {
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
    <MapCard
      title="New waypoint"
      message={`Between waypoints ${legIndex + 1} and ${((legIndex + 1) % waypoints.length) + 1}`}
      buttons={isLoop ? [insertButton] : [appendButton, insertButton]}
      onClose={onClose}
    />
  );
}

function UserPositionCard({
  selection: { position },
  onClose,
}: SelectionCardProps<'user'>): ReactNode {
  const { waypoints } = usePlan();
  const { editPlan } = usePlannerService();
  const button: AppButtonProps = {
    label: waypoints.length === 0 ? 'Start here' : 'Finish here',
    variant: 'selection',
    onPress: () => editPlan((plan) => addWaypoint(plan, position)),
  };
  return (
    <MapCard
      title="Your location"
      message="Use it as a waypoint."
      buttons={[button]}
      onClose={onClose}
    />
  );
}

export function SelectionCard({ selection, onClose }: SelectionCardProps): ReactNode {
  switch (selection.kind) {
    case 'waypoint':
      return <WaypointCard selection={selection} onClose={onClose} />;
    case 'line':
      return <LineCard selection={selection} onClose={onClose} />;
    case 'user':
      return <UserPositionCard selection={selection} onClose={onClose} />;
  }
}
