import type { GeocodeQuery, Place } from '@fernmile/contracts';

import type { Database } from '../../database';
import { formatTextQuery } from '../../database/searchSql';
import type { ServerContext } from '../../shared/context';
import { listTypoVariants } from '../../shared/searchText';
import {
  listFragmentLookups,
  listTypedLookups,
  listTypoLookups,
  listTypoPrefixLookups,
  type LocatedQuery,
} from './keyLookups';
import {
  findAreaIds,
  findPlaceCandidates,
  type KeyLookup,
  type PlaceCandidate,
} from './place.repository';
import { rankCandidates } from './placeRanking';
import { getQueryWords, type ParsedQuery, parseQuery } from './queryParser';
import { abbreviateWord } from './searchKeys';

const DEFAULT_PLACE_COUNT = 10;
/** Duplicates are dropped, and addresses promoted, after the database has chosen the candidates. */
const EXTRA_CANDIDATE_COUNT = 20;
/** An address has a handful of splits that match an area; a text of only numbers has over a hundred. */
const MAX_SPLIT_COUNT = 16;
const FRAGMENT_WORD_COUNTS = [6, 5, 4, 3, 2, 1];
/** Shorter area words are codes such as "TX", which one edit turns into other codes. */
const MIN_CORRECTED_AREA_WORD_LENGTH = 4;

/** Keeps the queries whose area words, in one of their spellings each, all belong to one area. */
async function locateQueries(
  database: Database,
  queries: ParsedQuery[],
  listSpellings: (word: string) => string[],
): Promise<LocatedQuery[]> {
  const words = [...new Set(queries.flatMap(({ areaWords }) => areaWords))];
  const textQueries = words.map((word) => formatTextQuery([listSpellings(word)]));
  const areaIdLists = words.length > 0 ? await findAreaIds(database, textQueries) : [];
  const areaIdSets = areaIdLists.map((areaIds) => new Set(areaIds));

  const locatedQueries = queries.flatMap((query): LocatedQuery[] => {
    if (query.areaWords.length === 0) return [{ ...query, areaIds: null }];
    const [firstSet, ...otherSets] = query.areaWords.map((word) => areaIdSets[words.indexOf(word)]);
    const areaIds = [...firstSet].filter((areaId) => otherSets.every((set) => set.has(areaId)));
    return areaIds.length > 0 ? [{ ...query, areaIds }] : [];
  });
  return locatedQueries.slice(0, MAX_SPLIT_COUNT);
}

function listWholeSpellings(word: string): string[] {
  return [word, abbreviateWord(word)];
}

/** Yields ever more lenient ways to match all of `words`. */
async function* generateLookups(database: Database, words: string[]): AsyncGenerator<KeyLookup[]> {
  const parsedQueries = parseQuery(words);
  const isUnfinished = (word: string): boolean =>
    word === words.at(-1) && word.length >= MIN_CORRECTED_AREA_WORD_LENGTH;

  const typedQueries = await locateQueries(database, parsedQueries, (word) =>
    isUnfinished(word) ? [`${word}:*`] : listWholeSpellings(word),
  );
  // A typo costs hundreds of lookups, so the unusual splits get theirs only in the last attempt.
  const usualQueries = typedQueries.filter(
    ({ isAreaFirst, nameWords }) => !isAreaFirst && !nameWords.some((word) => /^\d/.test(word)),
  );
  yield [...typedQueries.flatMap(listTypedLookups), ...usualQueries.flatMap(listTypoLookups)];

  const areaTypoQueries = await locateQueries(database, parsedQueries, (word) => [
    `${word}:*`,
    ...(word.length >= MIN_CORRECTED_AREA_WORD_LENGTH ? listTypoVariants(word) : []),
  ]);
  yield areaTypoQueries.filter(({ areaIds }) => areaIds).flatMap(listTypedLookups);

  yield typedQueries.flatMap(listTypoPrefixLookups);
}

async function* generateFragmentLookups(
  database: Database,
  fragments: string[][],
): AsyncGenerator<KeyLookup[]> {
  for (const words of fragments) {
    const parsedQueries = parseQuery(words).filter(({ isAreaFirst }) => !isAreaFirst);
    const locatedQueries = await locateQueries(database, parsedQueries, listWholeSpellings);
    yield locatedQueries.flatMap(listFragmentLookups);
  }
}

export async function findPlaces(
  { database }: ServerContext,
  { q = '', lat, lon, limit = DEFAULT_PLACE_COUNT }: GeocodeQuery,
): Promise<Place[]> {
  const origin = lat !== undefined && lon !== undefined ? { lat, lon } : null;
  const candidateCount = limit + EXTRA_CANDIDATE_COUNT;

  async function findFirstMatches(attempts: AsyncIterable<KeyLookup[]>): Promise<PlaceCandidate[]> {
    for await (const lookups of attempts) {
      if (lookups.length === 0) continue;
      const candidates = await findPlaceCandidates(database, lookups, origin, candidateCount);
      if (candidates.length > 0) return candidates;
    }
    return [];
  }

  const words = getQueryWords(q);
  const candidates = await findFirstMatches(generateLookups(database, words));
  if (candidates.length === 0) {
    // Offer the longest known start and end: "Keswick, Lake District", "10 Downing Street, London".
    const lengths = FRAGMENT_WORD_COUNTS.filter((length) => length < words.length);
    const starts = lengths.map((length) => words.slice(0, length));
    const ends = lengths.map((length) => words.slice(-length));
    for (const fragments of [starts, ends]) {
      candidates.push(...(await findFirstMatches(generateFragmentLookups(database, fragments))));
    }
  }
  return rankCandidates(candidates).slice(0, limit);
}
