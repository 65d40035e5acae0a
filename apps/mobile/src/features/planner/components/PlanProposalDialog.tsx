import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '../../../shared/components';
import { hasLine, type Plan } from '../services/plan';
import { usePlan, usePlannerService } from '../services/plannerService';

/** Loads a plan that another screen has proposed, and asks first if that replaces a line. */
export function PlanProposalDialog({ onLoad }: { onLoad: (plan: Plan) => void }): ReactNode {
  const { proposalStore, editPlan } = usePlannerService();
  const { proposedPlan } = useStore(proposalStore);
  const needsConfirmation = hasLine(usePlan());

  function dismissProposal(): void {
    proposalStore.setState({ proposedPlan: null });
  }

  function loadProposal(): void {
    if (!proposedPlan) return;
    dismissProposal();
    editPlan(() => proposedPlan);
    onLoad(proposedPlan);
  }

  const loadWithoutConfirmation = useEffectEvent(loadProposal);
  useEffect(() => {
    if (proposedPlan && !needsConfirmation) loadWithoutConfirmation();
  }, [proposedPlan, needsConfirmation]);

  return (
    <ConfirmDialog
      isVisible={proposedPlan !== null && needsConfirmation}
      title="Replace your unsaved plan?"
      message="The Planner holds one route at a time, and the one in it has not been saved."
      confirmLabel="Replace"
      cancelLabel="Keep it"
      onConfirm={loadProposal}
      onCancel={dismissProposal}
    />
  );
}
