import { tokenizeSearchText } from '../../shared/searchText';

// A search key is a name's normalized words joined without spaces, so that spaces, hyphens and
// apostrophes never decide a match.

const ALTERNATE_NAME_PENALTY = 0.8;
const ABBREVIATION_PENALTY = 0.3;
const PARTIAL_NAME_PENALTY = 2.5;
/** A less important place is found by the endings of its main name only. */
const MIN_IMPORTANCE_FOR_ALL_ENDINGS = 5;

const WORDS_BY_ABBREVIATION = {
  st: 'street saint sankt sint',
  ste: 'sainte',
  sta: 'santa',
  str: 'strasse straat strada',
  rd: 'road',
  av: 'avenue avenida ave avda',
  bd: 'boulevard blvd boul bld',
  r: 'rue rua',
  rte: 'route',
  ch: 'chemin chem',
  imp: 'impasse',
  pl: 'place platz plein plaza piazza pln',
  sq: 'square',
  ln: 'lane laan',
  ct: 'court crt',
  cres: 'crescent',
  hwy: 'highway',
  dr: 'drive doctor doktor dokter docteur',
  prof: 'professor professeur',
  burg: 'burgemeester',
  kon: 'koning koningin',
  pr: 'prins prinses',
  mt: 'mount mont',
  ft: 'fort',
  pt: 'point',
  // Expanded instead, or "West Allis" would have the key of "Wallis".
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  ul: 'ulica',
  ул: 'улица',
};
const ABBREVIATIONS = new Map(
  Object.entries(WORDS_BY_ABBREVIATION).flatMap(([abbreviation, words]) =>
    words.split(' ').map((word) => [word, abbreviation]),
  ),
);

/** German and Dutch append the street type to the name: "Landstrasse", "Landstr.". */
const STREET_SUFFIX_PATTERN = /(?<=.)(strasse|straat|platz|plein|pln|laan)(?=(weg)?$)/;

/** Articles and prepositions, which users often leave out. */
const PARTICLES = new Set(
  'am an auf bei d da de dei del della dem den der des di do du en et het im l la le les of op sur t the upon van von'.split(
    ' ',
  ),
);

/** Words for a kind of administrative division, which users add or leave out freely. */
const DIVISION_TYPES = new Set(
  tokenizeSearchText(`autonoma autonomous canton cantone comte condado contea county departamento
    departement department dipartimento estado etat governorate kanton nomos oblast prafektur
    prefectura prefecture prefettura province provincia provincie provinz regiao regio region regione
    state stato voivodeship wojewodztwo περιφερεια край область республика`),
);
/** Stands for any of `DIVISION_TYPES` in an abbreviated key. */
export const GENERIC_DIVISION_TYPE = 'region';

const UMLAUT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

export function abbreviateWord(word: string): string {
  return ABBREVIATIONS.get(word) ?? abbreviateStreetSuffix(word);
}

function abbreviateStreetSuffix(word: string): string {
  return word.replace(STREET_SUFFIX_PATTERN, abbreviateWord);
}

/** "Province of Utrecht" and "Utrecht province" both give "Utrecht". */
export function removeDivisionType(words: string[]): string[] {
  const otherWords = words.filter((word) => !DIVISION_TYPES.has(word));
  const startIndex = DIVISION_TYPES.has(words[0]) && PARTICLES.has(otherWords[0]) ? 1 : 0;
  return otherWords.length > startIndex ? otherWords.slice(startIndex) : words;
}

/** The key that the full form of a name shares with every abbreviated form. */
export function getAbbreviatedKey(words: string[]): string {
  if (words.length === 1) return abbreviateStreetSuffix(words[0]);
  const properWords = removeDivisionType(words);
  // A leading particle is kept, because it tells "La Paz" from "Paz".
  const keptWords = properWords.filter((word, index) => index === 0 || !PARTICLES.has(word));
  if (properWords.length < words.length) keptWords.push(GENERIC_DIVISION_TYPE);
  return keptWords.map(abbreviateWord).join('');
}

/** The words of `name`, and those of its spelling without umlauts if it has any: "Staedtle". */
function listSpellings(name: string): string[][] {
  const words = tokenizeSearchText(name);
  if (!/[äöüåø]/i.test(name)) return [words];
  const spelledOut = name.toLowerCase().replace(/[äöüåø]/g, (letter) => UMLAUT_SPELLINGS[letter]);
  return [words, tokenizeSearchText(spelledOut)];
}

export function listAreaWords(name: string): string[] {
  const words = listSpellings(name).flatMap(removeDivisionType);
  return [...words, ...words.map(abbreviateWord)];
}

/** The endings by which a name is also known: "Josef-Strasse" of "Franz-Josef-Strasse". */
function listNameEndings(words: string[]): string[][] {
  return words.flatMap((word, index) => {
    const isType =
      DIVISION_TYPES.has(word) || (index === words.length - 1 && ABBREVIATIONS.has(word));
    const startsEnding = index > 0 && word.length > 2 && !PARTICLES.has(word) && !isType;
    return startsEnding ? [words.slice(index)] : [];
  });
}

function addKey(penaltiesByKey: Map<string, number>, key: string, penalty: number): void {
  if (key && penalty < (penaltiesByKey.get(key) ?? Infinity)) penaltiesByKey.set(key, penalty);
}

function addKeys(penaltiesByKey: Map<string, number>, words: string[], penalty: number): void {
  addKey(penaltiesByKey, words.join(''), penalty);
  addKey(penaltiesByKey, getAbbreviatedKey(words), penalty + ABBREVIATION_PENALTY);
}

/** Every key of a place, with the importance that a match on that key loses. */
export function getPenaltiesByKey(place: {
  names: string[];
  importance: number;
}): Map<string, number> {
  const penaltiesByKey = new Map<string, number>();
  for (const name of new Set(place.names)) {
    const isMainName = name === place.names[0];
    const penalty = isMainName ? 0 : ALTERNATE_NAME_PENALTY;
    for (const words of listSpellings(name)) {
      addKeys(penaltiesByKey, words, penalty);
      if (!isMainName && place.importance < MIN_IMPORTANCE_FOR_ALL_ENDINGS) continue;
      for (const ending of listNameEndings(words)) {
        addKeys(penaltiesByKey, ending, penalty + PARTIAL_NAME_PENALTY);
      }
    }
  }
  return penaltiesByKey;
}

/** "30b", "30 B" and "30-B" share a key; "30-2" and "302" do not. */
export function getHouseNumberKey(words: string[]): string {
  return words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}
