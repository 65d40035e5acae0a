import { type ActivityProfile, CLOSED, type WayFactors } from '../activityProfile';
import { MOTORIZED_PACE } from '../paceCurves';

const SAFE_ROAD_FACTORS: WayFactors['roadClass'] = {
  living_street: 1.5,
  service: 1.5,
  cycleway: CLOSED,
  footway: CLOSED,
  path: CLOSED,
  bridleway: CLOSED,
  steps: CLOSED,
  via_ferrata: CLOSED,
};

const SCENIC_ROAD_FACTORS: WayFactors['roadClass'] = {
  motorway: 4,
  trunk: 2,
  primary: 1.35,
  secondary: 1.05,
  residential: 1.7,
  living_street: 2,
  service: 2,
  driveway: 2,
};

export const MOTORCYCLE: ActivityProfile = {
  mode: 'motorcycle',
  speed: {
    baseKph: 45,
    roadClassKph: {
      motorway: 110,
      trunk: 85,
      primary: 70,
      secondary: 62,
      tertiary: 54,
      residential: 28,
      living_street: 10,
      service: 18,
      driveway: 10,
      track: 18,
      pedestrian: 7,
    },
    maxSurfaceKph: { pavers: 40, cobblestones: 25, compacted: 40, gravel: 30, ground: 15, sand: 8 },
    paceCurve: MOTORIZED_PACE,
  },
  safety: {
    factors: {
      roadClass: SAFE_ROAD_FACTORS,
      surface: { compacted: 1.5, gravel: 2, ground: 4, sand: CLOSED },
    },
    maxDifficulty: { sacScale: 2, mtbScale: 1, roughness: 3 },
    hazardPenalties: {
      ferry: { factor: 1.5, detourM: 3000 },
      ford: { factor: 5, detourM: 5000 },
      dismount: { factor: CLOSED, detourM: CLOSED },
      closure: { factor: 1, detourM: 5000 },
    },
    destinationPenalty: { factor: 5, detourM: 20_000 },
  },
  scenic: { factors: { roadClass: SCENIC_ROAD_FACTORS }, signpostFactors: {} },
  turnCostM: 150,
};

export const ANTIQUE_CAR: ActivityProfile = {
  mode: 'motorcar',
  speed: {
    baseKph: 40,
    roadClassKph: {
      ...MOTORCYCLE.speed.roadClassKph,
      motorway: 75,
      trunk: 65,
      primary: 58,
      secondary: 53,
      tertiary: 47,
    },
    maxSurfaceKph: { pavers: 35, cobblestones: 20, compacted: 30, gravel: 20, ground: 10, sand: 5 },
    paceCurve: MOTORIZED_PACE,
  },
  safety: {
    ...MOTORCYCLE.safety,
    factors: {
      // Not closed: a motorway bridge can be the only road to an island.
      roadClass: { ...SAFE_ROAD_FACTORS, motorway: 25 },
      surface: { compacted: 2, gravel: 3, ground: 8, sand: CLOSED },
    },
    maxDifficulty: { sacScale: 2, mtbScale: 0, roughness: 2 },
  },
  scenic: {
    factors: { roadClass: { ...SCENIC_ROAD_FACTORS, trunk: 2.8, primary: 1.6, secondary: 1.15 } },
    signpostFactors: {},
  },
  turnCostM: 150,
};
