import type { Activity } from '@fernmile/contracts';

/** How one value of the OSM `route` tag enters the catalog. */
export interface RouteKind {
  activity: Activity;
  /** Names the route in titles and descriptions. */
  noun: string;
  /** A shorter route is a connector, not a trip. */
  minLengthM: number;
  /** A day's distance. A route over twice as long is split into stages. */
  stageLengthM: number;
}

const WALKING: RouteKind = {
  activity: 'walk',
  noun: 'walking route',
  minLengthM: 500,
  stageLengthM: 20_000,
};

export const ROUTE_KINDS_BY_TAG = new Map<string | undefined, RouteKind>([
  ['foot', WALKING],
  ['walking', WALKING],
  ['hiking', { ...WALKING, noun: 'hiking route' }],
  ['bicycle', { activity: 'cycle', noun: 'cycle route', minLengthM: 1000, stageLengthM: 60_000 }],
  ['mtb', { activity: 'mtb', noun: 'mountain bike route', minLengthM: 750, stageLengthM: 45_000 }],
  ['horse', { activity: 'horse', noun: 'riding route', minLengthM: 750, stageLengthM: 30_000 }],
  [
    'inline_skates',
    {
      activity: 'rollerblade',
      noun: 'skating route',
      minLengthM: 750,
      stageLengthM: 35_000,
    },
  ],
  ['canoe', { activity: 'canoe', noun: 'canoe route', minLengthM: 500, stageLengthM: 25_000 }],
]);
