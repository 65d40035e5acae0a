import type { Activity, Preference, Visibility } from '@fernmile/contracts';

import type { SAMPLE_ACCOUNTS } from './sampleAccounts';

export interface SampleRoute {
  title: string;
  description: string;
  maker: keyof typeof SAMPLE_ACCOUNTS;
  activity: Activity;
  /** Default: scenic. */
  preference?: Preference;
  /** Default: public. */
  visibility?: Visibility;
  /** `lat,lon` pairs, separated by spaces. */
  waypoints: string;
  verified?: boolean;
  /** One rating from each of the first sample accounts. */
  stars?: number[];
}
