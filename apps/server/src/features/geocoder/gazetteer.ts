import type { PlaceType } from '@fernmile/contracts';
import { type BoundingBox, expandBoundingBox, type Position } from '@fernmile/geometry';

import type { StreetAddresses } from '../../database/models/discoveryModels';
import { listAreaWords } from './searchKeys';

const MIN_SETTLEMENT_RADIUS_M = 1500;
const MAX_SETTLEMENT_RADIUS_M = 20_000;
const INHABITANTS_PER_M2 = 0.003;

/** The surroundings of a place. Places share the object, and it is stored once. */
export interface GazetteerArea {
  name: string;
  countryCode: string;
  words: string[];
}

export interface GazetteerPlace {
  /** The displayed name, then the alternate names. */
  names: string[];
  featureType: PlaceType;
  /** On the scale of log10(population): 3 is a village, 6 a large city. */
  importance: number;
  position: Position;
  bbox: BoundingBox;
  area: GazetteerArea;
  /** A function, so that only one street's addresses are expanded in memory at a time. */
  getAddresses?: () => StreetAddresses;
}

export function createRootArea(countryCode: string): GazetteerArea {
  return { name: '', countryCode, words: [] };
}

/** The area inside a place that has `names` and lies in `parentArea`. */
export function createSubarea(parentArea: GazetteerArea, names: string[]): GazetteerArea {
  const parentParts = parentArea.name.split(', ').filter((part) => part && part !== names[0]);
  return {
    name: [names[0], ...parentParts].join(', '),
    countryCode: parentArea.countryCode,
    words: [...new Set([...names.flatMap(listAreaWords), ...parentArea.words])],
  };
}

export function getBoxAround([lon, lat]: Position, radiusM: number): BoundingBox {
  return expandBoundingBox([lon, lat, lon, lat], radiusM);
}

/** Neither data source has the outline of a settlement, so its size follows from its population. */
export function estimateSettlementBox(position: Position, population: number): BoundingBox {
  const radiusM = MIN_SETTLEMENT_RADIUS_M + Math.sqrt(population / INHABITANTS_PER_M2 / Math.PI);
  return getBoxAround(position, Math.min(radiusM, MAX_SETTLEMENT_RADIUS_M));
}
