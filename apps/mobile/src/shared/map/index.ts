export * from './dispatchMapPress';
export * from './lineStyle';
export * from './mapProjection';
export { getMarkerFrame, type MarkerFrame, USER_POSITION_FRAME } from './markerFrame';
export * from './MarkerView';
export * from './UserPositionView';
export * from './useMapLayout';
export * from './useComputedScene';
