import type { GeocodeQuery, Place } from '@fernmile/contracts';

import type { Database } from '../../database';
import { formatTextQuery } from '../../database/searchSql';
import type { ServerContext } from '../../shared/context';
import { listTypoVariants, tokenizeSearchText } from '../../shared/searchText';
import {
  listTypedLookups,
  listTypoLookups,
  listTypoPrefixLookups,
  type LocatedQuery,
} from './keyLookups';
import { findAreaIds, findPlaceCandidates, type KeyLookup } from './place.repository';
import { rankCandidates } from './placeRanking';
import { type ParsedQuery, parseQuery } from './queryParser';
import { abbreviateWord } from './searchKeys';

const DEFAULT_PLACE_COUNT = 10;
/** Duplicates are dropped, and addresses promoted, after the database has chosen the candidates. */
const EXTRA_CANDIDATE_COUNT = 20;
/** An address has a handful of splits that match an area; a text of only numbers has over a hundred. */
const MAX_SPLIT_COUNT = 16;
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

/** Yields ever more lenient ways to match `text`. */
async function* generateLookups(database: Database, text: string): AsyncGenerator<KeyLookup[]> {
  const parsedQueries = parseQuery(text);
  const lastWord = tokenizeSearchText(text).at(-1);
  const listWholeSpellings = (word: string): string[] => [word, abbreviateWord(word)];
  const isUnfinished = (word: string): boolean =>
    word === lastWord && word.length >= MIN_CORRECTED_AREA_WORD_LENGTH;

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

  // Later parts may name areas that the data does not know: try "name, town", then "name".
  const parts = text.split(',');
  if (parts.length > 1) yield* generateLookups(database, parts.slice(0, -1).slice(0, 2).join(','));
}

export async function findPlaces(
  { database }: ServerContext,
  { q = '', lat, lon, limit = DEFAULT_PLACE_COUNT }: GeocodeQuery,
): Promise<Place[]> {
  const origin = lat !== undefined && lon !== undefined ? { lat, lon } : null;
  for await (const lookups of generateLookups(database, q)) {
    if (lookups.length === 0) continue;
    const candidates = await findPlaceCandidates(
      database,
      lookups,
      origin,
      limit + EXTRA_CANDIDATE_COUNT,
    );
    if (candidates.length > 0) return rankCandidates(candidates).slice(0, limit);
  }
  return [];
}
