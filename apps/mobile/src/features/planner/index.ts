export { PlannerScreen } from './screens/PlannerScreen';
export { RoundTripScreen } from './screens/RoundTripScreen';
export {
  createPlannerService,
  type PlannerService,
  PlannerServiceContext,
  usePlannerService,
} from './services/plannerService';
