export * from './createServiceContext';
export * from './useIsSlow';
export * from './usePagedQuery';
export * from './usePullToRefresh';
export * from './useSharedState';
