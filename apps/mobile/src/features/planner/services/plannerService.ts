import { MAX_WAYPOINT_COUNT } from '@fernmile/contracts';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { AppContext, FeatureService } from '../../../shared/appContext';
import { createServiceContext } from '../../../shared/hooks';
import { createPersistedStore } from '../../../shared/store/persistedStore';
import { clearPlan, EMPTY_PLAN, exceedsWaypointLimit, type Plan, type PlanEdit } from './plan';
import { createHistory, type PlanHistory, recordPlan, redoEdit, undoEdit } from './planHistory';

export interface PlannerService extends FeatureService {
  historyStore: StoreApi<PlanHistory>;
  /** A plan from another screen. The Planner asks before it replaces unsaved work with it. */
  proposalStore: StoreApi<{ proposedPlan: Plan | null }>;
  editPlan: (applyEdit: PlanEdit) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  /** Empties the Planner and its history. The Route Editor calls it after saving a planned line. */
  resetPlan: () => void;
}

export function createPlannerService({ dependencies, toastStore }: AppContext): PlannerService {
  const historyStore = createPersistedStore({
    keyValueStore: dependencies.keyValueStore,
    storageKey: 'planner',
    formatVersion: 1,
    initialState: createHistory(EMPTY_PLAN),
  });
  const proposalStore = createStore<{ proposedPlan: Plan | null }>(() => ({ proposedPlan: null }));

  return {
    historyStore,
    proposalStore,
    editPlan(applyEdit) {
      const history = historyStore.getState();
      const plan = applyEdit(history.plan);
      if (exceedsWaypointLimit(plan)) {
        toastStore.getState().showToast(`A route can have up to ${MAX_WAYPOINT_COUNT} waypoints`);
      } else {
        historyStore.setState(recordPlan(history, plan));
        dependencies.haptics.playFeedback('selection');
      }
    },
    undoEdit: () => void historyStore.setState(undoEdit),
    redoEdit: () => void historyStore.setState(redoEdit),
    resetPlan: () => void historyStore.setState(({ plan }) => createHistory(clearPlan(plan))),
    async restoreState() {
      await historyStore.persist.rehydrate();
    },
    async clearAccountData() {
      proposalStore.setState({ proposedPlan: null });
      await historyStore.setState(createHistory(EMPTY_PLAN));
    },
  };
}

export const [PlannerServiceContext, usePlannerService] =
  createServiceContext<PlannerService>('PlannerServiceContext');

export function usePlan(): Plan {
  return useStore(usePlannerService().historyStore, (history) => history.plan);
}
