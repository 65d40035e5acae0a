import { type ActivityProfile, CLOSED } from '../activityProfile';
import { WALKING_PACE } from '../paceCurves';

export const WALK: ActivityProfile = {
  mode: 'foot',
  speed: {
    baseKph: 4.7,
    maxSurfaceKph: { gravel: 4.5, ground: 4.2, sand: 3.5 },
    paceCurve: WALKING_PACE,
  },
  safety: {
    factors: { roadClass: { via_ferrata: CLOSED } },
    maxDifficulty: { sacScale: 3 },
    maxEasyDifficulty: { sacScale: 2 },
    hazardPenalties: {
      ferry: { factor: 2, detourM: 800 },
      ford: { factor: 2, detourM: 150 },
      demanding_path: { factor: 1.8, detourM: 100 },
      closure: { factor: 1, detourM: 500 },
    },
    destinationPenalty: { factor: 2, detourM: 100 },
  },
  scenic: {
    factors: {
      roadClass: {
        trunk: 3.6,
        primary: 2.9,
        secondary: 2.6,
        tertiary: 1.65,
        unclassified: 1.25,
        residential: 1.2,
        living_street: 1.1,
        service: 1.25,
        driveway: 1.6,
        cycleway: 1.15,
      },
      surface: { asphalt: 1.05 },
    },
    signpostFactors: { walking: 0.8 },
  },
  turnCostM: 15,
};
