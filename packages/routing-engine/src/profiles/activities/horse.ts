import { type ActivityProfile, CLOSED } from '../activityProfile';
import { WALKING_PACE } from '../paceCurves';

export const HORSE: ActivityProfile = {
  mode: 'horse',
  speed: {
    baseKph: 7.5,
    maxSurfaceKph: { asphalt: 6, pavers: 6, cobblestones: 5, gravel: 6.5 },
    paceCurve: WALKING_PACE,
  },
  safety: {
    factors: { roadClass: { trunk: 3, primary: 1.5, steps: CLOSED, via_ferrata: CLOSED } },
    maxDifficulty: { sacScale: 1, mtbScale: 2 },
    maxTrailGradient: 0.25,
    hazardPenalties: {
      ferry: { factor: 3, detourM: 3000 },
      ford: { factor: 1.5, detourM: 50 },
      dismount: { factor: 2, detourM: 200 },
      closure: { factor: 1, detourM: 1000 },
    },
    destinationPenalty: { factor: 3, detourM: 500 },
  },
  scenic: {
    factors: {
      roadClass: {
        trunk: 2.5,
        primary: 2.5,
        secondary: 3,
        tertiary: 1.7,
        unclassified: 1.15,
        residential: 1.3,
        living_street: 1.3,
        service: 1.25,
        driveway: 2,
        bridleway: 0.75,
      },
      surface: { asphalt: 1.2, pavers: 1.2, cobblestones: 1.4 },
    },
    signpostFactors: { riding: 0.75 },
  },
  turnCostM: 20,
};
