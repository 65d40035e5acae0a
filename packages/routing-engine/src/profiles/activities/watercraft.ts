import type { ActivityProfile } from '../activityProfile';

export const BOAT: ActivityProfile = {
  mode: 'boat',
  speed: { baseKph: 8 },
  safety: {
    factors: {},
    maxDifficulty: { whitewaterGrade: 0 },
    hazardPenalties: { lock: { factor: 1, detourM: 100 }, closure: { factor: 1, detourM: 1000 } },
    destinationPenalty: { factor: 2, detourM: 500 },
  },
  scenic: { factors: {}, signpostFactors: { boating: 0.8 } },
  turnCostM: 20,
};

export const CANOE: ActivityProfile = {
  mode: 'canoe',
  speed: { baseKph: 4.5 },
  safety: {
    ...BOAT.safety,
    maxDifficulty: { whitewaterGrade: 2 },
    maxEasyDifficulty: { whitewaterGrade: 1 },
    hazardPenalties: {
      ...BOAT.safety.hazardPenalties,
      portage: { factor: 5, detourM: 400 },
      demanding_path: { factor: 2, detourM: 200 },
    },
  },
  scenic: { factors: {}, signpostFactors: { paddling: 0.7 } },
  turnCostM: 10,
};

export const KAYAK: ActivityProfile = {
  ...CANOE,
  speed: { baseKph: 5.5 },
  safety: { ...CANOE.safety, maxDifficulty: { whitewaterGrade: 3 } },
};
