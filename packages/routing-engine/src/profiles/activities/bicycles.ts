import { type ActivityProfile, CLOSED, type WayFactors } from '../activityProfile';
import { ROLLING_PACE } from '../paceCurves';

const BICYCLE_PENALTIES = {
  hazardPenalties: {
    ferry: { factor: 2, detourM: 1500 },
    ford: { factor: 4, detourM: 1500 },
    steps: { factor: 12, detourM: 600 },
    dismount: { factor: 5, detourM: 200 },
    demanding_path: { factor: 3, detourM: 200 },
    closure: { factor: 1, detourM: 1000 },
  },
  destinationPenalty: { factor: 3, detourM: 500 },
};

const SAFE_ROAD_FACTORS: WayFactors['roadClass'] = { via_ferrata: CLOSED };

const SCENIC_ROAD_FACTORS: WayFactors['roadClass'] = {
  trunk: 6.5,
  primary: 4.7,
  secondary: 3.8,
  tertiary: 1.4,
  unclassified: 1.1,
  residential: 1.2,
  living_street: 1.25,
  service: 1.25,
  driveway: 2,
  pedestrian: 1.4,
  footway: 1.4,
};

export const CYCLE: ActivityProfile = {
  mode: 'bicycle',
  speed: {
    baseKph: 18,
    roadClassKph: { living_street: 14, driveway: 12, pedestrian: 10, footway: 12 },
    maxSurfaceKph: { pavers: 17, cobblestones: 12, compacted: 16, gravel: 13, ground: 10, sand: 5 },
    paceCurve: ROLLING_PACE,
  },
  safety: {
    ...BICYCLE_PENALTIES,
    factors: { roadClass: SAFE_ROAD_FACTORS, surface: { ground: 1.8, sand: 3 } },
    maxDifficulty: { sacScale: 1, mtbScale: 1, roughness: 3 },
    maxEasyDifficulty: { mtbScale: 0 },
    maxTrailGradient: 0.15,
  },
  scenic: {
    factors: { roadClass: SCENIC_ROAD_FACTORS, surface: { gravel: 1.2, ground: 1.3 } },
    signpostFactors: { cycling: 0.78 },
  },
  turnCostM: 40,
};

export const RACE_BIKE: ActivityProfile = {
  mode: 'bicycle',
  speed: {
    baseKph: 27,
    roadClassKph: {
      residential: 23,
      living_street: 15,
      service: 20,
      driveway: 12,
      track: 24,
      cycleway: 25,
      path: 21,
      pedestrian: 10,
      footway: 12,
    },
    maxSurfaceKph: { pavers: 21, cobblestones: 13, compacted: 16, gravel: 10, ground: 7, sand: 4 },
    paceCurve: ROLLING_PACE,
  },
  safety: {
    ...BICYCLE_PENALTIES,
    factors: {
      roadClass: SAFE_ROAD_FACTORS,
      surface: { cobblestones: 2, compacted: 6, gravel: 10, ground: CLOSED, sand: CLOSED },
    },
    maxDifficulty: { sacScale: 1, mtbScale: 0, roughness: 2 },
  },
  scenic: {
    factors: {
      roadClass: {
        ...SCENIC_ROAD_FACTORS,
        primary: 2.8,
        secondary: 2,
        tertiary: 1.25,
        unclassified: 1,
      },
    },
    signpostFactors: { cycling: 0.88 },
  },
  turnCostM: 70,
};

export const GRAVEL: ActivityProfile = {
  mode: 'bicycle',
  speed: {
    baseKph: 23,
    roadClassKph: { ...CYCLE.speed.roadClassKph, residential: 21, service: 19 },
    maxSurfaceKph: { pavers: 20, cobblestones: 15, compacted: 21, gravel: 18, ground: 14, sand: 6 },
    paceCurve: ROLLING_PACE,
  },
  safety: {
    ...BICYCLE_PENALTIES,
    factors: { roadClass: SAFE_ROAD_FACTORS, surface: { sand: 2 } },
    maxDifficulty: { sacScale: 1, mtbScale: 1, roughness: 4 },
    maxTrailGradient: 0.15,
  },
  scenic: {
    factors: {
      roadClass: SCENIC_ROAD_FACTORS,
      surface: { asphalt: 1.25, pavers: 1.25, cobblestones: 1.25, compacted: 0.8, gravel: 0.75 },
    },
    signpostFactors: { cycling: 0.88, mtb: 0.88 },
  },
  turnCostM: 45,
};

export const MTB: ActivityProfile = {
  mode: 'bicycle',
  speed: {
    baseKph: 19,
    roadClassKph: CYCLE.speed.roadClassKph,
    maxSurfaceKph: { cobblestones: 16, compacted: 18, gravel: 16, ground: 14, sand: 8 },
    paceCurve: ROLLING_PACE,
  },
  safety: {
    ...BICYCLE_PENALTIES,
    factors: { roadClass: SAFE_ROAD_FACTORS },
    maxDifficulty: { sacScale: 2, mtbScale: 3, roughness: 5 },
    maxEasyDifficulty: { sacScale: 1, mtbScale: 2 },
    maxTrailGradient: 0.3,
  },
  scenic: {
    factors: {
      roadClass: SCENIC_ROAD_FACTORS,
      surface: { asphalt: 1.35, pavers: 1.35, cobblestones: 1.35, gravel: 0.85, ground: 0.75 },
    },
    signpostFactors: { mtb: 0.7, cycling: 0.95 },
  },
  turnCostM: 30,
};
