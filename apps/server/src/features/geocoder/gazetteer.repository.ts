import type { PlaceType } from '@fernmile/contracts';
import { type BoundingBox, splitAtAntimeridian } from '@fernmile/geometry';
import { Op, type Transaction } from 'sequelize';

import { copyRows, type CopyValue, type Database, queryRows } from '../../database';
import type { GazetteerPlace } from './gazetteer';
import { getPenaltiesByKey } from './searchKeys';

const COORDINATE_SCALE = 1e6;
const GROUPING_PREFIX_LENGTH = 2;
const TOWN_TYPES: PlaceType[] = ['city', 'town', 'village'];

export interface GazetteerTarget {
  database: Database;
  transaction: Transaction;
  /** `null` for the world gazetteer. */
  regionId: number | null;
}

export type WorldTown = Omit<GazetteerPlace, 'importance'>;

export function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * COORDINATE_SCALE) / COORDINATE_SCALE;
}

async function reserveIds(
  { database, transaction }: GazetteerTarget,
  tableName: string,
  idCount: number,
): Promise<number[]> {
  const [{ ids }] = await queryRows<{ ids: number[] }>(
    database,
    `SELECT to_json(ARRAY(
       SELECT nextval((SELECT pg_get_serial_sequence($tableName, 'id')::regclass))
       FROM generate_series(1, $idCount)
     )) AS ids`,
    { tableName, idCount },
    transaction,
  );
  return ids;
}

interface IdentifiedPlace {
  id: number;
  areaId: number | null;
  place: GazetteerPlace;
}

function* generatePlaceRows(
  places: IdentifiedPlace[],
  regionId: number | null,
): Generator<CopyValue[]> {
  for (const { id, areaId, place } of places) {
    const {
      names,
      featureType,
      position: [lon, lat],
      bbox,
      getAddresses,
    } = place;
    const bboxText = `{${bbox.map(roundCoordinate).join(',')}}`;
    const addressesText = getAddresses ? JSON.stringify(getAddresses()) : null;
    const point = [roundCoordinate(lon), roundCoordinate(lat)];
    yield [id, regionId, areaId, names[0], featureType, ...point, bboxText, addressesText];
  }
}

/** Grouped by the start of the key, which makes the index fast to fill and a prefix fast to read. */
function* generateNameRows(
  places: IdentifiedPlace[],
  regionId: number | null,
): Generator<CopyValue[]> {
  const namesByPrefix = new Map<
    string,
    { key: string; penalty: number; owner: IdentifiedPlace }[]
  >();
  for (const owner of places) {
    for (const [key, penalty] of getPenaltiesByKey(owner.place)) {
      const prefix = key.slice(0, GROUPING_PREFIX_LENGTH);
      if (!namesByPrefix.has(prefix)) namesByPrefix.set(prefix, []);
      namesByPrefix.get(prefix)?.push({ key, penalty, owner });
    }
  }
  for (const names of namesByPrefix.values()) {
    for (const { key, penalty, owner } of names) {
      const { importance, position } = owner.place;
      const roundedImportance = Math.round(importance * 100) / 100;
      yield [
        key,
        owner.id,
        regionId,
        owner.areaId,
        roundedImportance,
        penalty,
        position[0],
        position[1],
      ];
    }
  }
}

export async function insertPlaces(
  target: GazetteerTarget,
  places: GazetteerPlace[],
): Promise<void> {
  const { transaction, regionId } = target;
  const areas = [...new Set(places.map(({ area }) => area))];
  const areaIds = await reserveIds(target, 'place_areas', areas.length);
  const placeIds = await reserveIds(target, 'places', places.length);
  const idsByArea = new Map(areas.map((area, index) => [area, areaIds[index]]));
  const identifiedPlaces = places.map((place, index) => ({
    id: placeIds[index],
    areaId: idsByArea.get(place.area) ?? null,
    place,
  }));

  await copyRows(
    transaction,
    'place_areas (id, region_id, name, country_code, words)',
    areas.map((area, index) => [areaIds[index], regionId, area.name, area.countryCode, area.words]),
  );
  await copyRows(
    transaction,
    'places (id, region_id, area_id, name, feature_type, lon, lat, bbox, addresses)',
    generatePlaceRows(identifiedPlaces, regionId),
  );
  await copyRows(
    transaction,
    'place_names (search_key, place_id, region_id, area_id, importance, penalty, lon, lat)',
    generateNameRows(identifiedPlaces, regionId),
  );
  // Until it is merged, every search would read the index's list of pending entries.
  await queryRows(
    target.database,
    `SELECT gin_clean_pending_list('place_areas_words')`,
    {},
    transaction,
  );
}

/** Waits for a concurrent load, and keeps others waiting until `transaction` ends. */
export async function lockWorldGazetteer({
  database,
  transaction,
}: GazetteerTarget): Promise<void> {
  await queryRows(
    database,
    `SELECT pg_advisory_xact_lock(hashtext('world_gazetteer'))`,
    {},
    transaction,
  );
}

export async function hasWorldGazetteer({
  database,
  transaction,
}: GazetteerTarget): Promise<boolean> {
  return (await database.models.PlaceArea.count({ where: { regionId: null }, transaction })) > 0;
}

export async function analyzeGazetteerTables({
  database,
  transaction,
}: GazetteerTarget): Promise<void> {
  await database.sequelize.query('ANALYZE place_areas, places, place_names', { transaction });
}

export async function findWorldTowns(
  { database, transaction }: GazetteerTarget,
  bbox: BoundingBox,
): Promise<WorldTown[]> {
  const { Place, PlaceArea } = database.models;
  const towns = await Place.findAll({
    where: {
      regionId: null,
      featureType: TOWN_TYPES,
      lat: { [Op.between]: [bbox[1], bbox[3]] },
      [Op.or]: splitAtAntimeridian(bbox).map(([west, , east]) => ({
        lon: { [Op.between]: [west, east] },
      })),
    },
    raw: true,
    transaction,
  });
  const areaIds = [...new Set(towns.map(({ areaId }) => areaId))];
  const areas = await PlaceArea.findAll({ where: { id: areaIds }, raw: true, transaction });
  return areas.flatMap((area) =>
    towns
      .filter(({ areaId }) => areaId === area.id)
      .map(({ name, featureType, lon, lat, bbox }) => ({
        names: [name],
        featureType,
        position: [lon, lat] as const,
        bbox,
        area,
      })),
  );
}
