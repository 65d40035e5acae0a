import type { Activity } from '@fernmile/contracts';

/** How one value of the OSM `route` tag enters the catalog. */
export interface RouteKind {
  activity: Activity;
  /** Names the route in titles and descriptions. */
  noun: string;
  /** A shorter part of a route that the extract's edge cuts is not worth a trip. */
  minSectionLengthM: number;
  /** A day's distance. A route over twice as long is split into stages. */
  stageLengthM: number;
}

const WALKING: RouteKind = {
  activity: 'walk',
  noun: 'walking route',
  minSectionLengthM: 2000,
  stageLengthM: 20_000,
};

export const ROUTE_KINDS_BY_TAG = new Map<string | undefined, RouteKind>([
  ['foot', WALKING],
  ['walking', WALKING],
  ['hiking', { ...WALKING, noun: 'hiking route' }],
  [
    'bicycle',
    { activity: 'cycle', noun: 'cycle route', minSectionLengthM: 4000, stageLengthM: 60_000 },
  ],
  [
    'mtb',
    { activity: 'mtb', noun: 'mountain bike route', minSectionLengthM: 3000, stageLengthM: 45_000 },
  ],
  [
    'horse',
    { activity: 'horse', noun: 'riding route', minSectionLengthM: 3000, stageLengthM: 30_000 },
  ],
  [
    'inline_skates',
    {
      activity: 'rollerblade',
      noun: 'skating route',
      minSectionLengthM: 3000,
      stageLengthM: 35_000,
    },
  ],
  [
    'canoe',
    { activity: 'canoe', noun: 'canoe route', minSectionLengthM: 2000, stageLengthM: 25_000 },
  ],
]);
