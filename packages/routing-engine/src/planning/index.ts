export * from './PlanningError';
export * from './planRoute';
