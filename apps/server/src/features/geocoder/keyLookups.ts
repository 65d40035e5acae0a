import { listTypoVariants } from '../../shared/searchText';
import type { KeyLookup } from './place.repository';
import type { ParsedQuery } from './queryParser';
import { getAbbreviatedKey } from './searchKeys';

// Bonuses are on the scale of importance, where 1 is a tenfold population.
const EXACT_MATCH_BONUS = 2.5;
const PREFIX_MATCH_BONUS = 0;
const TYPO_MATCH_BONUS = -1.5;
const ABBREVIATION_PENALTY = 0.3;
/** A query is more probably one name than a name with an area or a number. */
const SPLIT_QUERY_PENALTY = 0.5;

/** A single Latin letter starts too many names to rank. */
const MIN_PREFIX_BYTES = 2;
const MIN_INEXACT_PREFIX_LENGTH = 5;

/** A `ParsedQuery` whose area words match some areas; `areaIds` is `null` if it has no such words. */
export interface LocatedQuery extends ParsedQuery {
  areaIds: number[] | null;
}

type KeyMatch = Pick<KeyLookup, 'keys' | 'isPrefix' | 'bonus'>;

function toLookups({ areaIds, houseNumberKey }: LocatedQuery, matches: KeyMatch[]): KeyLookup[] {
  const penalty = areaIds || houseNumberKey ? SPLIT_QUERY_PENALTY : 0;
  return matches
    .filter(({ keys }) => keys.length > 0)
    .map((match) => ({ ...match, bonus: match.bonus - penalty, areaIds, houseNumberKey }));
}

function listAbbreviatedKeys(nameWords: string[]): string[] {
  const abbreviatedKey = getAbbreviatedKey(nameWords);
  return abbreviatedKey === nameWords.join('') ? [] : [abbreviatedKey];
}

/** The name as typed: whole, or unfinished. */
export function listTypedLookups(query: LocatedQuery): KeyLookup[] {
  const key = query.nameWords.join('');
  const abbreviatedKeys = listAbbreviatedKeys(query.nameWords);
  const prefixes = [key, ...abbreviatedKeys].filter((prefix) =>
    prefix === key && !query.areaIds && !query.houseNumberKey
      ? Buffer.byteLength(prefix) >= MIN_PREFIX_BYTES
      : prefix.length >= MIN_INEXACT_PREFIX_LENGTH,
  );
  // In "Santa M" the user is more probably typing "Santa Maria" than "Santander, Mexico".
  const prefixBonus = query.areaIds ? TYPO_MATCH_BONUS : PREFIX_MATCH_BONUS;
  return toLookups(query, [
    { keys: [key], isPrefix: false, bonus: EXACT_MATCH_BONUS },
    { keys: abbreviatedKeys, isPrefix: false, bonus: EXACT_MATCH_BONUS - ABBREVIATION_PENALTY },
    { keys: prefixes, isPrefix: true, bonus: prefixBonus },
  ]);
}

/** The whole name with one typo. */
export function listTypoLookups(query: LocatedQuery): KeyLookup[] {
  const keys = listTypoVariants(query.nameWords.join(''));
  return toLookups(query, [{ keys, isPrefix: false, bonus: TYPO_MATCH_BONUS }]);
}

/** An unfinished name with one typo. */
export function listTypoPrefixLookups(query: LocatedQuery): KeyLookup[] {
  const key = query.nameWords.join('');
  const keys = key.length > MIN_INEXACT_PREFIX_LENGTH ? listTypoVariants(key) : [];
  return toLookups(query, [{ keys, isPrefix: true, bonus: TYPO_MATCH_BONUS }]);
}
