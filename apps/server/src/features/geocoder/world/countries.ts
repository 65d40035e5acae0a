import {
  type BoundingBox,
  containsPosition,
  getBoundingBox,
  type Position,
} from '@fernmile/geometry';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import type { Country } from 'world-countries';

import { createRootArea, type GazetteerPlace } from '../gazetteer';
import { readPackageJson } from './packageFiles';
import { getPointSetBox } from './pointSetBox';
import { getTotalPopulation, type Town } from './towns';

const COUNTRY_BONUS = 0.6;
/** An island with a smaller share of the towns, such as Hawaii, is outside the country's box. */
const MIN_TOWN_SHARE = 0.02;

export function readCountries(): Country[] {
  return readPackageJson<Country[]>('world-countries/countries.json');
}

function readPolygonBoxes(country: Country): BoundingBox[] {
  const { features } = readPackageJson<FeatureCollection<Polygon | MultiPolygon | null>>(
    `world-countries/data/${country.cca3.toLowerCase()}.geo.json`,
  );
  const polygons = features.flatMap(({ geometry }) => {
    if (!geometry) return [];
    return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  });
  return polygons.map(([outerRing]) => getBoundingBox(outerRing as [number, number][]));
}

function getCountryBox(country: Country, center: Position, towns: Town[]): BoundingBox {
  const mainBoxes = readPolygonBoxes(country).filter((bbox) => {
    const townCount = towns.filter(({ position }) => containsPosition(bbox, position)).length;
    return townCount >= towns.length * MIN_TOWN_SHARE;
  });
  const corners = mainBoxes.flatMap(([west, south, east, north]): Position[] => [
    [west, south],
    [east, north],
  ]);
  return getPointSetBox(
    corners.length > 0 ? [center, ...corners] : [center, ...towns.map(({ position }) => position)],
  );
}

export function buildCountryPlace(country: Country, towns: Town[]): GazetteerPlace {
  const { name, translations, altSpellings, latlng } = country;
  const localNames = [...Object.values(name.native), ...Object.values(translations)];
  const center: Position = [latlng[1], latlng[0]];
  return {
    // The first alternate spelling is the country code.
    names: [name.common, ...localNames.map(({ common }) => common), ...altSpellings.slice(1)],
    featureType: 'country',
    importance: Math.log10(getTotalPopulation(towns)) + COUNTRY_BONUS,
    position: center,
    bbox: getCountryBox(country, center, towns),
    area: createRootArea(country.cca2),
  };
}
