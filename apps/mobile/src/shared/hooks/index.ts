export * from './createServiceContext';
export * from './useIsSlow';
export * from './usePagedQuery';
export * from './useSharedState';
