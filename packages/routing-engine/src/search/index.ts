export { getMetricByteLength, type Metric } from './hierarchy/customization';
export * from './router';
export * from './routingNetwork';
export { type SnappedPosition, snapPosition, snapToLargeComponent } from './snapping';
