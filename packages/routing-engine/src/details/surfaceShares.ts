import type { RouteTag, SurfaceShare, SurfaceType } from '@fernmile/contracts';

import { isBusyRoadClass } from '../tags/roadClass';
import type { Surface } from '../tags/surface';
import type { EdgeSpan } from './routeTrace';

const REPORTED_SURFACES: Record<Surface, SurfaceType> = {
  asphalt: 'paved',
  pavers: 'paved',
  cobblestones: 'cobblestones',
  compacted: 'gravel',
  gravel: 'gravel',
  ground: 'ground',
  sand: 'ground',
  water: 'water',
};

const MIN_QUIET_SHARE = 0.85;
const MAX_BUSY_SHARE = 0.05;
const MIN_UNPAVED_SHARE = 0.2;
const MIN_COBBLESTONE_SHARE = 0.03;

/** Longest first. The distances add up to the rounded `routeLengthM`. */
export function listSurfaceShares(
  spans: readonly EdgeSpan[],
  routeLengthM: number,
): SurfaceShare[] {
  const lengthsM = new Map<SurfaceType, number>();
  let unknownM = routeLengthM;
  for (const { rule, startM, endM } of spans) {
    if (rule.way.isSurfaceGuessed) continue;
    const surface = REPORTED_SURFACES[rule.way.surface];
    lengthsM.set(surface, (lengthsM.get(surface) ?? 0) + endM - startM);
    unknownM -= endM - startM;
  }
  const shares: SurfaceShare[] = [{ surface: 'unknown', distanceM: Math.round(unknownM) }];
  lengthsM.forEach((lengthM, surface) => shares.push({ surface, distanceM: Math.round(lengthM) }));
  shares.sort((first, second) => second.distanceM - first.distanceM);
  const roundedSumM = shares.reduce((sum, share) => sum + share.distanceM, 0);
  shares[0].distanceM += Math.round(routeLengthM) - roundedSumM;
  return shares.filter((share) => share.distanceM > 0);
}

export function suggestTags(spans: readonly EdgeSpan[], routeLengthM: number): RouteTag[] {
  const shares = { quiet: 0, busy: 0, unpaved: 0, cobblestones: 0 };
  for (const { rule, startM, endM } of spans) {
    const share = (endM - startM) / routeLengthM;
    const { roadClass } = rule.way;
    const surface = REPORTED_SURFACES[rule.way.surface];
    if (isBusyRoadClass(roadClass)) shares.busy += share;
    else if (roadClass !== 'tertiary' && surface !== 'water') shares.quiet += share;
    if (surface === 'gravel' || surface === 'ground') shares.unpaved += share;
    if (surface === 'cobblestones') shares.cobblestones += share;
  }
  const tags: RouteTag[] = [];
  if (shares.quiet >= MIN_QUIET_SHARE && shares.busy <= MAX_BUSY_SHARE)
    tags.push('reduced_traffic');
  if (shares.unpaved >= MIN_UNPAVED_SHARE) tags.push('unpaved');
  if (shares.cobblestones >= MIN_COBBLESTONE_SHARE) tags.push('cobblestones');
  return tags;
}
