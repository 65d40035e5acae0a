export { getPathDurationS, isEdgeOpen, isLastResortEdge } from './activityGraph';
export { COST_PER_M, type CostModel, createCostModel } from './costModel';
