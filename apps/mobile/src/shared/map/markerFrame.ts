import { sizes } from '../design';
import type { MarkerAppearance } from '../ports';

/** The fixed box of a marker. Android rasterizes marker views, so they cannot size themselves. */
export interface MarkerFrame {
  width: number;
  height: number;
  /** Fraction of the height at which the marker touches its position. */
  anchorY: number;
}

export const DROP_FRAME: MarkerFrame = { width: sizes.touchTarget, height: 50, anchorY: 0.96 };
export const USER_POSITION_FRAME = createCenteredFrame(56);

const CLUSTER_DIAMETERS = [
  { minCount: 100, diameter: 60 },
  { minCount: 50, diameter: 52 },
  { minCount: 10, diameter: 44 },
];
const MIN_CLUSTER_DIAMETER = 36;

function createCenteredFrame(size: number): MarkerFrame {
  return { width: size, height: size, anchorY: 0.5 };
}

export function getClusterDiameter(count: number): number {
  const size = CLUSTER_DIAMETERS.find(({ minCount }) => count >= minCount);
  return size?.diameter ?? MIN_CLUSTER_DIAMETER;
}

export function getMarkerFrame(appearance: MarkerAppearance): MarkerFrame {
  switch (appearance.kind) {
    case 'cluster':
      return createCenteredFrame(Math.max(getClusterDiameter(appearance.count), sizes.touchTarget));
    case 'dot':
      return createCenteredFrame(sizes.touchTarget);
    case 'pin':
    case 'waypoint':
      return DROP_FRAME;
  }
}
