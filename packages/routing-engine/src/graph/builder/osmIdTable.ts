import { findSortedIndexes } from '../sortedArrays';
import { getSortOrder, NumberList } from './numberList';

/** Returns the values added for `osmId`, in the order of addition. */
export type OsmIdLookup = (osmId: number) => number[];

/** A multimap from OSM ids to 32-bit values. A `Map` cannot hold the ids of a country. */
export class OsmIdTable {
  private readonly osmIds = new NumberList(Float64Array);
  private readonly values = new NumberList(Uint32Array);

  addValue(osmId: number, value: number): void {
    this.osmIds.push(osmId);
    this.values.push(value);
  }

  buildLookup(): OsmIdLookup {
    const order = getSortOrder(this.osmIds.toArray());
    const sortedIds = Float64Array.from(order, (index) => this.osmIds.get(index));
    return (osmId) =>
      findSortedIndexes(sortedIds, osmId).map((rank) => this.values.get(order[rank]));
  }
}
