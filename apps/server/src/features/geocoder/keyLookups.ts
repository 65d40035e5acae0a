import { listTypoVariants } from '../../shared/searchText';
import type { KeyLookup, Scoring } from './place.repository';
import type { ParsedQuery } from './queryParser';
import { getAbbreviatedKey } from './searchKeys';

// Scores are on the scale of importance, where 1 is a tenfold population.
const EXACT_SCORING: Scoring = { bonus: 2.5, penaltyWeight: 1, distanceWeight: 1.2 };
const TYPO_SCORING: Scoring = { ...EXACT_SCORING, bonus: -1.5 };
const ABBREVIATED_SCORING: Scoring = { ...EXACT_SCORING, bonus: 2.2 };
/** A query is more probably one name than a name with an area or a number. */
const SPLIT_QUERY_PENALTY = 0.5;

/** A single Latin letter starts too many names to rank. */
const MIN_PREFIX_BYTES = 2;
const MIN_INEXACT_PREFIX_LENGTH = 5;

/** A `ParsedQuery` whose area words match some areas; `areaIds` is `null` if it has no such words. */
export interface LocatedQuery extends ParsedQuery {
  areaIds: number[] | null;
}

/**
 * A few letters say little, so proximity counts for more. They also start some foreign name of
 * almost every large city, so alternate names count for less until the prefix is long.
 */
function getPrefixScoring(prefix: string): Scoring {
  return { bonus: 0, penaltyWeight: Math.max(1, 7 - prefix.length), distanceWeight: 1.8 };
}

function toLookups(
  { areaIds, houseNumberKey }: LocatedQuery,
  matches: Pick<KeyLookup, 'keys' | 'isPrefix' | 'scoring'>[],
): KeyLookup[] {
  const penalty = areaIds || houseNumberKey ? SPLIT_QUERY_PENALTY : 0;
  return matches
    .filter(({ keys }) => keys.length > 0)
    .map(({ keys, isPrefix, scoring }) => ({
      keys,
      isPrefix,
      scoring: { ...scoring, bonus: scoring.bonus - penalty },
      areaIds,
      houseNumberKey,
    }));
}

/** The name as typed: whole, or unfinished. */
export function listTypedLookups(query: LocatedQuery): KeyLookup[] {
  const key = query.nameWords.join('');
  const abbreviatedKeys = [getAbbreviatedKey(query.nameWords)].filter((other) => other !== key);
  const prefixes = [key, ...abbreviatedKeys].filter((prefix) =>
    prefix === key && !query.areaIds
      ? Buffer.byteLength(prefix) >= MIN_PREFIX_BYTES
      : prefix.length >= MIN_INEXACT_PREFIX_LENGTH,
  );
  // A name that is followed by its area is seldom unfinished.
  const prefixScoring = query.areaIds ? TYPO_SCORING : getPrefixScoring(key);
  return toLookups(query, [
    { keys: [key], isPrefix: false, scoring: EXACT_SCORING },
    { keys: abbreviatedKeys, isPrefix: false, scoring: ABBREVIATED_SCORING },
    { keys: prefixes, isPrefix: true, scoring: prefixScoring },
  ]);
}

/** The whole name with one typo. */
export function listTypoLookups(query: LocatedQuery): KeyLookup[] {
  const keys = listTypoVariants(query.nameWords.join(''));
  return toLookups(query, [{ keys, isPrefix: false, scoring: TYPO_SCORING }]);
}

/** A whole or unfinished name with one typo. */
export function listTypoPrefixLookups(query: LocatedQuery): KeyLookup[] {
  const isPrefix = query.nameWords.join('').length > MIN_INEXACT_PREFIX_LENGTH;
  return listTypoLookups(query).map((lookup) => ({ ...lookup, isPrefix }));
}
