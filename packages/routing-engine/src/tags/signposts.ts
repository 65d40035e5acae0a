import type { OsmTags } from '../osmFeatures';
import { createValueLookup } from './tagValues';

export const SIGNPOST_TYPES = [
  'walking',
  'cycling',
  'mtb',
  'riding',
  'skating',
  'paddling',
  'boating',
] as const;
export type SignpostType = (typeof SIGNPOST_TYPES)[number];

const ROUTE_VALUES = createValueLookup<SignpostType>({
  walking: ['hiking', 'foot', 'walking'],
  cycling: ['bicycle'],
  mtb: ['mtb'],
  riding: ['horse'],
  skating: ['inline_skates'],
  paddling: ['canoe'],
  boating: ['motorboat'],
});

/** The kinds of signposted route that a relation describes. */
export function parseSignpostTypes(tags: OsmTags): SignpostType[] {
  if (tags.type !== 'route' || tags.route === undefined) return [];
  return tags.route.split(';').flatMap((value) => ROUTE_VALUES.get(value.trim()) ?? []);
}
