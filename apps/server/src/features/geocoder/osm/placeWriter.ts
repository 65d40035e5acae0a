import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBox,
  getBoundingBoxCenter,
} from '@fernmile/geometry';
import type { OsmTags } from '@fernmile/routing-engine';

import type { RegionDataWriter } from '../../../shared/regionData';
import { estimateSettlementBox, type GazetteerPlace } from '../gazetteer';
import { findWorldTowns, insertPlaces } from '../gazetteer.repository';
import { AreaLocator, MAX_REGION_TOWN_DISTANCE_M } from './AreaLocator';
import { classifyPlace, isNamedStreet, listNames } from './placeTags';
import { StreetCollector } from './StreetCollector';

const PLACE_MARGIN_M = 300;

type MappedPlace = Omit<GazetteerPlace, 'area'>;

/** Collects the settlements, streets, addresses and natural features of an extract. */
export function createPlaceWriter(): RegionDataWriter {
  const streetCollector = new StreetCollector();
  const settlements: MappedPlace[] = [];
  const otherPlaces: MappedPlace[] = [];

  function addFeature(tags: OsmTags, bbox: BoundingBox): void {
    const position = getBoundingBoxCenter(bbox);
    streetCollector.addAddress(tags, position);
    const placeClass = classifyPlace(tags);
    if (!placeClass) return;
    const place = { ...placeClass, names: listNames(tags), position };
    if (/^(city|town|village)$/.test(tags.place ?? '')) {
      settlements.push({ ...place, bbox: estimateSettlementBox(position, 10 ** place.importance) });
    } else {
      otherPlaces.push({ ...place, bbox: expandBoundingBox(bbox, PLACE_MARGIN_M) });
    }
  }

  return {
    handleNode({ tags, position }) {
      addFeature(tags, [...position, ...position]);
    },

    handleWay({ tags, positions }) {
      if (!isNamedStreet(tags)) return;
      const line = positions.filter((position) => position !== null);
      if (line.length > 0) streetCollector.addWay(tags, line);
    },

    handleArea({ tags, polygons }) {
      if (!tags.name && !tags['addr:housenumber']) return;
      addFeature(tags, getBoundingBox(polygons.flatMap(([outerRing]) => outerRing.positions)));
    },

    async publishData(publication) {
      const searchBox = expandBoundingBox(publication.bbox, MAX_REGION_TOWN_DISTANCE_M);
      const areaLocator = new AreaLocator(
        await findWorldTowns(publication, searchBox),
        settlements,
      );
      await insertPlaces(publication, [
        ...settlements.map((place) => ({
          ...place,
          area: areaLocator.getRegionArea(place.position),
        })),
        ...otherPlaces.map((place) => ({
          ...place,
          area: areaLocator.getTownArea(place.position),
        })),
        ...streetCollector.listStreets(areaLocator),
      ]);
    },
  };
}
