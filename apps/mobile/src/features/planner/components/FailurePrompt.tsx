import type { ReactNode } from 'react';

import type { AppButtonProps } from '../../../shared/components';
import { removeWaypoint } from '../services/plan';
import type { PlanFailure } from '../services/planFailure';
import { usePlannerService } from '../services/plannerService';
import { PanelPrompt } from './PanelPrompt';

interface FailurePromptProps {
  failure: PlanFailure;
  isRetrying: boolean;
  onRetry: () => void;
}

export function FailurePrompt({ failure, isRetrying, onRetry }: FailurePromptProps): ReactNode {
  const { editPlan } = usePlannerService();
  const { reason, waypointIndex } = failure;
  const button: AppButtonProps =
    waypointIndex === undefined
      ? { label: 'Try again', variant: 'neutral', isPending: isRetrying, onPress: onRetry }
      : {
          label: `Remove waypoint ${waypointIndex + 1}`,
          variant: 'destructiveTint',
          onPress: () => editPlan((plan) => removeWaypoint(plan, waypointIndex)),
        };
  return (
    <PanelPrompt
      title="Could not calculate this section"
      message={reason}
      isError
      buttons={[button]}
    />
  );
}
