import { getDistanceM, type Position } from '@fernmile/geometry';
import type { OsmNode } from '@fernmile/routing-engine';

import { tokenizeSearchText } from '../../shared/searchText';

/** A namesake farther than this from both ends of a line says nothing about its direction. */
const MAX_LANDMARK_DISTANCE_M = 5000;

/** The positions that a route's `from` and `to` tags may mean. */
export interface NamedEnds {
  from: Position[];
  to: Position[];
}

/** Mappers also write "ü" as "ue". */
function normalizeName(name: string): string {
  return tokenizeSearchText(name)
    .join(' ')
    .replace(/([aou])e/g, '$1');
}

/** The settlements, summits, huts, stations and guideposts that routes are named after. */
export class LandmarkIndex {
  private readonly positionsByName = new Map<string, Position[]>();

  addNode({ tags, position }: OsmNode): void {
    if (!tags.name || !(tags.place || tags.natural || tags.tourism || tags.railway)) return;
    const name = normalizeName(tags.name);
    const positions = this.positionsByName.get(name) ?? [];
    positions.push(position);
    this.positionsByName.set(name, positions);
  }

  findPositions(name: string | undefined): Position[] {
    return (name && this.positionsByName.get(normalizeName(name))) || [];
  }
}

/** How much nearer to `start` than to `end` the nearest of `positions` lies. */
function getStartAffinityM(positions: Position[], start: Position, end: Position): number {
  const [startM, endM] = [start, end].map((lineEnd) =>
    positions.reduce((minM, position) => Math.min(minM, getDistanceM(position, lineEnd)), Infinity),
  );
  return Math.min(startM, endM) > MAX_LANDMARK_DISTANCE_M ? 0 : endM - startM;
}

export function isAgainstNamedEnds(
  { from, to }: NamedEnds,
  start: Position,
  end: Position,
): boolean {
  return getStartAffinityM(from, start, end) < getStartAffinityM(to, start, end);
}
