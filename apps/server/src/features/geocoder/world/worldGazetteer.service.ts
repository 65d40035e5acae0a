import type { Database } from '../../../database';
import { createSubarea, type GazetteerArea, type GazetteerPlace } from '../gazetteer';
import {
  analyzeGazetteerTables,
  hasWorldGazetteer,
  insertPlaces,
  lockWorldGazetteer,
} from '../gazetteer.repository';
import { buildCountryPlace, readCountries } from './countries';
import { type NamesByCode, readDivisionNames } from './divisionNames';
import { buildDivisionPlace } from './divisions';
import { buildTownPlace, groupTowns, readTowns, type Town } from './towns';

/** A county without an ISO code is often a municipality, which its town already stands for. */
const MIN_COUNTY_TOWN_COUNT = 20;
const MIN_ISO_COUNTY_TOWN_COUNT = 4;
/** Fewer initials equal the first letters of too many names. */
const MIN_INITIAL_COUNT = 3;

/** "PEI" for Prince Edward Island. */
function listInitialisms(name: string): string[] {
  const initials = name.match(/\p{Lu}/gu) ?? [];
  return initials.length >= MIN_INITIAL_COUNT ? [initials.join('')] : [];
}

function listStatePlaces(
  towns: Town[],
  stateArea: GazetteerArea,
  namesByCode: NamesByCode,
): GazetteerPlace[] {
  return [...groupTowns(towns, 'countyCode')].flatMap(([countyCode, countyTowns]) => {
    const county = namesByCode.get(countyCode);
    const minTownCount = county?.isoCode ? MIN_ISO_COUNTY_TOWN_COUNT : MIN_COUNTY_TOWN_COUNT;
    if (!county || countyTowns.length < minTownCount) {
      return countyTowns.map((town) => buildTownPlace(town, stateArea));
    }
    // A county can be typed after a town's name, but is not displayed there.
    const countyArea = {
      ...createSubarea(stateArea, [...county.names, county.isoCode ?? '']),
      name: stateArea.name,
    };
    return [
      buildDivisionPlace(county.names, countyTowns, stateArea),
      ...countyTowns.map((town) => buildTownPlace(town, countyArea)),
    ];
  });
}

function listCountryPlaces(
  towns: Town[],
  countryArea: GazetteerArea,
  namesByCode: NamesByCode,
): GazetteerPlace[] {
  return [...groupTowns(towns, 'stateCode')].flatMap(([stateCode, stateTowns]) => {
    const state = namesByCode.get(stateCode);
    if (!state) return listStatePlaces(stateTowns, countryArea, namesByCode);
    const names = [...state.names, ...listInitialisms(state.names[0])];
    const stateArea = createSubarea(countryArea, [...names, state.isoCode ?? '']);
    const places = listStatePlaces(stateTowns, stateArea, namesByCode);
    const isOneTown = stateTowns.length === 1 && stateTowns[0].names.includes(names[0]);
    return isOneTown ? places : [buildDivisionPlace(names, stateTowns, countryArea), ...places];
  });
}

async function listWorldPlaces(): Promise<GazetteerPlace[]> {
  const namesByCode = await readDivisionNames();
  const townsByCountry = groupTowns(readTowns(), 'countryCode');
  return readCountries().flatMap((country) => {
    const towns = townsByCountry.get(country.cca2) ?? [];
    const place = buildCountryPlace(country, towns);
    const countryArea = createSubarea(place.area, [...place.names, country.cca2]);
    return [place, ...listCountryPlaces(towns, countryArea, namesByCode)];
  });
}

/** Stores the bundled countries, regions and towns, unless the database already has them. */
export async function loadWorldGazetteer(database: Database): Promise<void> {
  await database.sequelize.transaction(async (transaction) => {
    const target = { database, transaction, regionId: null };
    await lockWorldGazetteer(target);
    if (await hasWorldGazetteer(target)) return;
    await insertPlaces(target, await listWorldPlaces());
    await analyzeGazetteerTables(target);
  });
}
