import type { AppContext, FeatureService } from '../../shared/appContext';
import { createServiceContext } from '../../shared/hooks';

export interface PlannerService extends FeatureService {
  /** Empties the Planner and its history. The Route Editor calls it after saving a planned line. */
  resetPlan(): void;
}
export const createPlannerService = (_context: AppContext): PlannerService => ({
  restoreState: () => Promise.resolve(),
  resetPlan: () => {},
});
export const [PlannerServiceContext, usePlannerService] =
  createServiceContext<PlannerService>('PlannerServiceContext');
export const PlannerScreen = (): null => null;
export const RoundTripScreen = (): null => null;
