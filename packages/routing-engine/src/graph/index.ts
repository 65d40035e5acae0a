export * from './attributeLookup';
export * from './builder/createGraphBuilder';
export * from './edgeLookup';
export * from './edgePath';
export * from './roadGraph';
