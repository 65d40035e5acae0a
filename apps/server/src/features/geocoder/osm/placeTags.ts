import type { PlaceType } from '@fernmile/contracts';
import type { OsmTags } from '@fernmile/routing-engine';

const WIKIDATA_BONUS = 0.7;
const IMPORTANCE_PER_ELEVATION_M = 1 / 3000;
const MAX_ELEVATION_M = 9000;

const ALTERNATE_NAME_KEY_PATTERN =
  /^((alt|loc|short|official|old|int)_name|name:[a-z]{2,3}(-\w+)?)$/;
const NON_STREET_HIGHWAYS = new Set([
  'proposed',
  'construction',
  'platform',
  'bus_stop',
  'elevator',
]);

interface PlaceClass {
  featureType: PlaceType;
  importance: number;
}

/** The first matching row applies. */
const PLACE_CLASSES: [key: string, valuePattern: RegExp, PlaceType, importance: number][] = [
  ['place', /^city$/, 'city', 5],
  ['place', /^town$/, 'town', 4],
  ['place', /^village$/, 'village', 3],
  ['place', /^hamlet$/, 'village', 2.2],
  ['place', /^(borough|suburb)$/, 'neighborhood', 3],
  ['place', /^(quarter|neighbourhood)$/, 'neighborhood', 2.2],
  ['natural', /^(peak|volcano|hill|saddle)$/, 'peak', 1.8],
  ['mountain_pass', /^yes$/, 'peak', 1.8],
  ['natural', /^(water|bay)$/, 'lake', 2],
  ['landuse', /^reservoir$/, 'lake', 2],
  ['boundary', /^national_park$/, 'park', 4],
  ['boundary', /^protected_area$/, 'park', 2],
  ['leisure', /^(park|nature_reserve|garden)$/, 'park', 2],
  ['landuse', /^forest$/, 'park', 1.5],
  ['natural', /^(wood|heath)$/, 'park', 1.5],
  ['railway', /^(station|halt)$/, 'station', 2],
  ['historic', /^(castle|fort|ruins|monastery)$/, 'landmark', 2],
  [
    'tourism',
    /^(alpine_hut|wilderness_hut|attraction|museum|viewpoint|camp_site|zoo)$/,
    'landmark',
    1.6,
  ],
  ['natural', /^(beach|cape|glacier|valley|gorge|cave_entrance)$/, 'landmark', 1.6],
  ['waterway', /^waterfall$/, 'landmark', 1.6],
  ['place', /^island$/, 'locality', 3],
  ['place', /^(locality|isolated_dwelling|farm|islet|square)$/, 'locality', 1.2],
];

function isWatercourse(tags: OsmTags): boolean {
  return /^(river|canal|stream|ditch|lock)$/.test(tags.water ?? '');
}

function getImportance(tags: OsmTags, featureType: PlaceType, baseImportance: number): number {
  const population = Number(tags.population);
  if (tags.place && Number.isSafeInteger(population) && population > 100)
    return Math.log10(population);
  const elevationM = featureType === 'peak' ? Number.parseFloat(tags.ele ?? '') : 0;
  const elevationBonus =
    elevationM > 0 && elevationM < MAX_ELEVATION_M ? elevationM * IMPORTANCE_PER_ELEVATION_M : 0;
  return baseImportance + elevationBonus + (tags.wikidata && !tags.place ? WIKIDATA_BONUS : 0);
}

/** `null` for a feature that users do not search for. Streets are handled separately. */
export function classifyPlace(tags: OsmTags): PlaceClass | null {
  if (!tags.name || isWatercourse(tags)) return null;
  const placeClass = PLACE_CLASSES.find(([key, valuePattern]) =>
    valuePattern.test(tags[key] ?? ''),
  );
  if (!placeClass) return null;
  const [, , featureType, baseImportance] = placeClass;
  return { featureType, importance: getImportance(tags, featureType, baseImportance) };
}

export function isNamedStreet({ highway, name }: OsmTags): boolean {
  return Boolean(name && highway && !NON_STREET_HIGHWAYS.has(highway));
}

/** The `name`, then the alternate names and translations. */
export function listNames(tags: OsmTags): string[] {
  const alternateNames = Object.entries(tags).flatMap(([key, value = '']) =>
    ALTERNATE_NAME_KEY_PATTERN.test(key) ? value.split(';') : [],
  );
  return [tags.name ?? '', ...alternateNames];
}
