import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBox,
  getBoundingBoxCenter,
  getDistanceM,
  interpolatePosition,
  type Position,
} from '@fernmile/geometry';
import type { OsmTags } from '@fernmile/routing-engine';

import type { StreetAddresses } from '../../../database/models/discoveryModels';
import { tokenizeSearchText } from '../../../shared/searchText';
import type { GazetteerArea, GazetteerPlace } from '../gazetteer';
import { roundCoordinate } from '../gazetteer.repository';
import { getAbbreviatedKey, getHouseNumberKey } from '../searchKeys';
import type { AreaLocator } from './AreaLocator';
import { listNames } from './placeTags';
import { findMinimum, SpatialIndex } from './SpatialIndex';

const STREET_IMPORTANCE = 1.5;
const IMPORTANCE_PER_ADDRESS_DECADE = 0.15;
const STREET_MARGIN_M = 100;
/** Ways and addresses are grouped by cells of about 1 km before their town is known. */
const CELLS_PER_DEGREE = 100;
/** A section without a town takes that of the street's addresses within this distance. */
const MAX_ADDRESS_DISTANCE_M = 700;

/** A part of a street: its ways or its addresses within one cell. */
interface StreetSection {
  streetKey: string;
  names: string[];
  townName: string | undefined;
  /** A point of the section. */
  position: Position;
  bbox: BoundingBox;
  houseNumbers: string[];
  /** Longitude and latitude of each house, flattened to save memory. */
  houseCoordinates: number[];
}

function listCorners([west, south, east, north]: BoundingBox): Position[] {
  return [
    [west, south],
    [east, north],
  ];
}

function findNearestSection(
  sections: StreetSection[],
  position: Position,
): StreetSection | undefined {
  return findMinimum(sections, ({ bbox }) => getDistanceM(getBoundingBoxCenter(bbox), position));
}

function buildAddresses(sections: StreetSection[]): StreetAddresses {
  const addresses: StreetAddresses = {};
  for (const { houseNumbers, houseCoordinates } of sections) {
    houseNumbers.forEach((houseNumber, index) => {
      const [lon, lat] = houseCoordinates.slice(2 * index, 2 * index + 2).map(roundCoordinate);
      addresses[getHouseNumberKey(tokenizeSearchText(houseNumber))] ??= [houseNumber, lon, lat];
    });
  }
  return addresses;
}

function buildStreetPlace(sections: StreetSection[], area: GazetteerArea): GazetteerPlace {
  const waySections = sections.filter(({ houseNumbers }) => houseNumbers.length === 0);
  const addressCount = sections.reduce((sum, { houseNumbers }) => sum + houseNumbers.length, 0);
  const bbox = getBoundingBox(sections.flatMap((section) => listCorners(section.bbox)));
  const center = getBoundingBoxCenter(bbox);
  return {
    names: [...new Set([...waySections, ...sections].flatMap(({ names }) => names))],
    featureType: 'street',
    importance: STREET_IMPORTANCE + IMPORTANCE_PER_ADDRESS_DECADE * Math.log10(1 + addressCount),
    position: findNearestSection(waySections, center)?.position ?? center,
    bbox: expandBoundingBox(bbox, STREET_MARGIN_M),
    area,
    getAddresses: () => buildAddresses(sections),
  };
}

/** Joins the ways and addresses of an extract into one place per street and town. */
export class StreetCollector {
  private readonly sectionsByKey = new Map<string, StreetSection>();

  addWay(tags: OsmTags, line: Position[]): void {
    const middleIndex = (line.length - 1) / 2;
    const middle = interpolatePosition(
      line[Math.floor(middleIndex)],
      line[Math.ceil(middleIndex)],
      0.5,
    );
    const section = this.getSection('way', listNames(tags), undefined, middle);
    section.bbox = getBoundingBox([...listCorners(section.bbox), ...line]);
  }

  addAddress(tags: OsmTags, position: Position): void {
    const streetName = tags['addr:street'] ?? tags['addr:place'];
    const houseNumbers = tags['addr:housenumber']?.split(/[;,]/);
    if (!streetName || !houseNumbers) return;
    const section = this.getSection('address', [streetName], tags['addr:city'], position);
    section.bbox = getBoundingBox([...listCorners(section.bbox), position]);
    for (const houseNumber of houseNumbers) {
      section.houseNumbers.push(houseNumber.trim());
      section.houseCoordinates.push(position[0], position[1]);
    }
  }

  listStreets(areaLocator: AreaLocator): GazetteerPlace[] {
    const sections = [...this.sectionsByKey.values()];
    const sectionsWithTown = new SpatialIndex(sections.filter(({ townName }) => townName));
    const streetsByArea = new Map<GazetteerArea, Map<string, StreetSection[]>>();
    for (const section of sections) {
      const neighbors = section.townName
        ? []
        : sectionsWithTown
            .findNearbyItems(section.position, MAX_ADDRESS_DISTANCE_M)
            .filter(({ streetKey }) => streetKey === section.streetKey);
      const { position, townName } = findNearestSection(neighbors, section.position) ?? section;
      const area = areaLocator.getTownArea(position, townName);
      const streets = streetsByArea.get(area) ?? new Map<string, StreetSection[]>();
      streets.set(section.streetKey, [...(streets.get(section.streetKey) ?? []), section]);
      streetsByArea.set(area, streets);
    }
    return [...streetsByArea].flatMap(([area, streets]) =>
      [...streets.values()].map((streetSections) => buildStreetPlace(streetSections, area)),
    );
  }

  private getSection(
    sourceType: 'way' | 'address',
    names: string[],
    townName: string | undefined,
    position: Position,
  ): StreetSection {
    const [lon, lat] = position;
    const cell = [Math.floor(lon * CELLS_PER_DEGREE), Math.floor(lat * CELLS_PER_DEGREE)];
    const key = [sourceType, ...cell, townName, ...names].join('\n');
    const section = this.sectionsByKey.get(key) ?? {
      streetKey: getAbbreviatedKey(tokenizeSearchText(names[0])),
      names,
      townName,
      position,
      bbox: [lon, lat, lon, lat],
      houseNumbers: [],
      houseCoordinates: [],
    };
    this.sectionsByKey.set(key, section);
    return section;
  }
}
