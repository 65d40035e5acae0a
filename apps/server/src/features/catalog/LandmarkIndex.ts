import type { Position } from '@fernmile/geometry';
import type { OsmNode } from '@fernmile/routing-engine';

import { tokenizeSearchText } from '../../shared/searchText';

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
