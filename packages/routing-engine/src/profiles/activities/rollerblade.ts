import { type ActivityProfile, CLOSED } from '../activityProfile';
import { ROLLING_PACE } from '../paceCurves';

export const ROLLERBLADE: ActivityProfile = {
  mode: 'inline_skates',
  speed: {
    baseKph: 15,
    roadClassKph: { living_street: 12, driveway: 10, pedestrian: 9, footway: 10 },
    maxSurfaceKph: { pavers: 10, cobblestones: 3, compacted: 3, gravel: 3, ground: 3, sand: 3 },
    paceCurve: ROLLING_PACE,
  },
  safety: {
    factors: {
      roadClass: { trunk: 4, primary: 1.5, steps: CLOSED, via_ferrata: CLOSED },
      surface: {
        pavers: 1.8,
        cobblestones: CLOSED,
        compacted: CLOSED,
        gravel: CLOSED,
        ground: CLOSED,
        sand: CLOSED,
      },
    },
    maxDifficulty: { sacScale: 1, mtbScale: 0, roughness: 1 },
    maxDescentGradient: 0.08,
    hazardPenalties: {
      ferry: { factor: 2, detourM: 1500 },
      ford: { factor: CLOSED, detourM: CLOSED },
      dismount: { factor: 5, detourM: 500 },
      closure: { factor: 1, detourM: 1000 },
    },
    destinationPenalty: { factor: 2, detourM: 100 },
  },
  scenic: {
    factors: {
      roadClass: {
        trunk: 2.5,
        primary: 2.5,
        secondary: 3,
        tertiary: 1.7,
        unclassified: 1.2,
        residential: 1.3,
        living_street: 1.3,
        service: 1.35,
        driveway: 2,
      },
    },
    signpostFactors: { skating: 0.65, cycling: 0.9 },
  },
  turnCostM: 40,
};
