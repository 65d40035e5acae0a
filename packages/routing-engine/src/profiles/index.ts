export { getPathDurationS, isEdgeOpen } from './activityGraph';
export { type CostModel, createCostModel } from './costModel';
