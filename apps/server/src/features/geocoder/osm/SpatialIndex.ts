import { type BoundingBox, type Position, splitAtAntimeridian } from '@fernmile/geometry';
import Flatbush from 'flatbush';

import { getBoxAround } from '../gazetteer';

/** A static index of items by their boxes. */
export class SpatialIndex<Item extends { bbox: BoundingBox }> {
  private readonly entries: { item: Item; bbox: BoundingBox }[];
  private readonly tree: Flatbush | undefined;

  constructor(items: Item[]) {
    this.entries = items.flatMap((item) =>
      splitAtAntimeridian(item.bbox).map((bbox) => ({ item, bbox })),
    );
    // Flatbush requires at least one box.
    if (this.entries.length === 0) return;
    this.tree = new Flatbush(this.entries.length);
    for (const { bbox } of this.entries) this.tree.add(...bbox);
    this.tree.finish();
  }

  /** The items whose box is within `radiusM` of `position` along both axes. */
  findNearbyItems(position: Position, radiusM: number): Item[] {
    return splitAtAntimeridian(getBoxAround(position, radiusM))
      .flatMap((bbox) => this.tree?.search(...bbox) ?? [])
      .map((entryIndex) => this.entries[entryIndex].item);
  }
}

export function findMinimum<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}
