// Writes the geocoder's names of ISO 3166-2 subdivisions. The argument is the directory "common" of
// a Unicode CLDR release, whose JSON packages lack these names.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'apps/server/src/features/geocoder/world/cldr/subdivisions.tsv';
/** Every subdivision gets these, and the official languages of its country. */
const COMMON_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl'];

const TERRITORY_PATTERN = /<territory type="(\w\w)".*?<\/territory>/gs;
const OFFICIAL_LANGUAGE_PATTERN = /<languagePopulation type="([a-z]+)[^>]*officialStatus=/g;
/** A superscript digit tells equal names apart. */
const SUBDIVISION_PATTERN = /<subdivision type="([a-z]{2})(\w+)"[^>]*>([^<¹²³]+)/g;

function readCountriesByLanguage(cldrDirectory: string): Map<string, string[]> {
  const xml = readFileSync(path.join(cldrDirectory, 'supplemental/supplementalData.xml'), 'utf8');
  const countriesByLanguage = new Map<string, string[]>(
    COMMON_LANGUAGES.map((language) => [language, []]),
  );
  for (const [territoryXml, countryCode] of xml.matchAll(TERRITORY_PATTERN)) {
    for (const [, language] of territoryXml.matchAll(OFFICIAL_LANGUAGE_PATTERN)) {
      countriesByLanguage.set(language, [
        ...(countriesByLanguage.get(language) ?? []),
        countryCode,
      ]);
    }
  }
  return countriesByLanguage;
}

function readNamesByIsoCode(cldrDirectory: string): Map<string, Set<string>> {
  const namesByIsoCode = new Map<string, Set<string>>();
  for (const [language, countryCodes] of readCountriesByLanguage(cldrDirectory)) {
    const filePath = path.join(cldrDirectory, `subdivisions/${language}.xml`);
    if (!existsSync(filePath)) continue;
    const xml = readFileSync(filePath, 'utf8');
    for (const [, country, subdivision, name] of xml.matchAll(SUBDIVISION_PATTERN)) {
      const isOfficial = countryCodes.includes(country.toUpperCase());
      if (!isOfficial && !COMMON_LANGUAGES.includes(language)) continue;
      const isoCode = `${country}-${subdivision}`.toUpperCase();
      const names = namesByIsoCode.get(isoCode) ?? new Set<string>();
      namesByIsoCode.set(isoCode, names.add(name.replaceAll('&amp;', '&')));
    }
  }
  return namesByIsoCode;
}

const [cldrDirectory] = process.argv.slice(2);
if (!cldrDirectory) throw new Error('Usage: npm run division-names -- CLDR_COMMON_DIRECTORY');
const lines = [...readNamesByIsoCode(cldrDirectory)].map(
  ([isoCode, names]) => `${[isoCode, ...names].join('\t')}\n`,
);
writeFileSync(OUTPUT_PATH, lines.sort().join(''));
