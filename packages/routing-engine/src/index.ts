export * from './details';
export * from './graph';
export * from './graph-file';
export * from './matching';
export type * from './osmFeatures';
export * from './planning';
export * from './profiles';
export * from './round-trips';
export * from './search';
