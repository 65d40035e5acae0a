import type { Activity } from '@fernmile/contracts';

import type { ActivityProfile } from '../activityProfile';
import { CYCLE, GRAVEL, MTB, RACE_BIKE } from './bicycles';
import { HORSE } from './horse';
import { ANTIQUE_CAR, MOTORCYCLE } from './motorVehicles';
import { ROLLERBLADE } from './rollerblade';
import { WALK } from './walk';
import { BOAT, CANOE, KAYAK } from './watercraft';

export const ACTIVITY_PROFILES: Record<Activity, ActivityProfile> = {
  walk: WALK,
  cycle: CYCLE,
  mtb: MTB,
  race_bike: RACE_BIKE,
  gravel: GRAVEL,
  motorcycle: MOTORCYCLE,
  antique_car: ANTIQUE_CAR,
  horse: HORSE,
  rollerblade: ROLLERBLADE,
  boat: BOAT,
  canoe: CANOE,
  kayak: KAYAK,
};
