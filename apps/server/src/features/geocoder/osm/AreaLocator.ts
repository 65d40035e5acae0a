import type { PlaceType } from '@fernmile/contracts';
import { getDistanceM, type Position } from '@fernmile/geometry';
import { feature as findCountry } from '@rapideditor/country-coder';

import { createRootArea, createSubarea, type GazetteerArea } from '../gazetteer';
import type { WorldTown } from '../gazetteer.repository';
import { findMinimum, SpatialIndex } from './SpatialIndex';

/** A position takes the region of the nearest gazetteer town within this distance. */
export const MAX_REGION_TOWN_DISTANCE_M = 40_000;
const MAX_TOWN_DISTANCE_M = 10_000;

/** How far a settlement's streets extend, relative to those of a village. */
const RELATIVE_EXTENTS: Partial<Record<PlaceType, number>> = { city: 2.5, town: 1.4, village: 1 };

type Settlement = Omit<WorldTown, 'area'>;

function findNearestSettlement<Candidate extends Settlement>(
  candidates: Candidate[],
  position: Position,
): Candidate | undefined {
  return findMinimum(
    candidates,
    (candidate) =>
      getDistanceM(candidate.position, position) / (RELATIVE_EXTENTS[candidate.featureType] ?? 1),
  );
}

/**
 * Tells the town, region and country of a position from the nearest settlements, because an extract
 * seldom holds the complete boundaries around it.
 */
export class AreaLocator {
  private readonly worldTowns: SpatialIndex<WorldTown>;
  private readonly settlements: SpatialIndex<Settlement>;
  private readonly areasByKey = new Map<string, GazetteerArea>();
  private readonly areasBySettlement = new Map<Settlement, GazetteerArea>();

  constructor(worldTowns: WorldTown[], mappedSettlements: Settlement[]) {
    const mappedIndex = new SpatialIndex(mappedSettlements);
    // Towns just outside the extract have no node in it.
    const unmappedTowns = worldTowns.filter(
      ({ position }) => mappedIndex.findNearbyItems(position, 0).length === 0,
    );
    this.worldTowns = new SpatialIndex(worldTowns);
    this.settlements = new SpatialIndex([...mappedSettlements, ...unmappedTowns]);
  }

  /** The region and country. */
  getRegionArea(position: Position): GazetteerArea {
    const country = findCountry([position[0], position[1]], {
      level: 'territory',
      withProp: 'iso1A2',
    })?.properties;
    const countryCode = country?.iso1A2 ?? '';
    const nearestTown = findMinimum(
      this.worldTowns
        .findNearbyItems(position, MAX_REGION_TOWN_DISTANCE_M)
        .filter(({ area }) => area.countryCode === countryCode),
      (town) => getDistanceM(town.position, position),
    );
    return (
      nearestTown?.area ?? this.getSubarea(createRootArea(countryCode), [country?.nameEn ?? ''])
    );
  }

  /** The town, region and country. `townName` is the town that an address names, if any. */
  getTownArea(position: Position, townName?: string): GazetteerArea {
    const candidates = this.settlements
      .findNearbyItems(position, MAX_TOWN_DISTANCE_M)
      .filter(({ names }) => !townName || names.includes(townName));
    const settlement = findNearestSettlement(candidates, position);
    if (settlement) return this.getSettlementArea(settlement);
    const regionArea = this.getRegionArea(position);
    return townName ? this.getSubarea(regionArea, [townName]) : regionArea;
  }

  private getSettlementArea(settlement: Settlement): GazetteerArea {
    const area =
      this.areasBySettlement.get(settlement) ??
      createSubarea(this.getRegionArea(settlement.position), settlement.names);
    this.areasBySettlement.set(settlement, area);
    return area;
  }

  private getSubarea(parentArea: GazetteerArea, names: string[]): GazetteerArea {
    const key = `${names[0]}, ${parentArea.name}`;
    const area = this.areasByKey.get(key) ?? createSubarea(parentArea, names);
    this.areasByKey.set(key, area);
    return area;
  }
}
