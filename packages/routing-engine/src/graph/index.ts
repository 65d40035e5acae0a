export * from './edgeLookup';
export * from './edgePath';
export * from './roadGraph';
