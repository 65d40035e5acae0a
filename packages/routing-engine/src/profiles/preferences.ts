import type { Preference } from '@fernmile/contracts';

export interface PreferenceWeights {
  /** Share of an edge's base cost that is its duration. The rest is its length. */
  durationShare: number;
  /** Share of the activity's `turnCostM` that applies. */
  turnCostShare: number;
  /** Whether the activity's scenic profile and the surroundings apply. */
  isScenic: boolean;
}

export const PREFERENCE_WEIGHTS: Record<Preference, PreferenceWeights> = {
  scenic: { durationShare: 0.4, turnCostShare: 1, isScenic: true },
  shortest: { durationShare: 0, turnCostShare: 0.2, isScenic: false },
  quickest: { durationShare: 1, turnCostShare: 0.5, isScenic: false },
};

/** Share of its cost that an edge loses when it runs wholly through fine scenery. */
export const MAX_SCENERY_DISCOUNT = 0.35;
/** Share of its cost that an edge gains when it runs wholly beside traffic or industry. */
export const MAX_NUISANCE_SURCHARGE = 0.5;
