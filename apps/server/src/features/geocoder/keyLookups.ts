import { listTypoVariants } from '../../shared/searchText';
import type { KeyLookup, Scoring } from './place.repository';
import type { ParsedQuery } from './queryParser';
import { getAbbreviatedKey } from './searchKeys';

// Scores are on the scale of importance, where 1 is a tenfold population.
const EXACT_SCORING: Scoring = { bonus: 2.5, penaltyWeight: 1, distanceWeight: 1.2 };
const TYPO_SCORING: Scoring = { ...EXACT_SCORING, bonus: -1.2 };
/** An unfinished name says less, so proximity counts for more. */
const PREFIX_SCORING: Scoring = { ...EXACT_SCORING, bonus: -0.6, distanceWeight: 1.8 };
const MISSING_LAST_LETTER_SCORING: Scoring = { ...PREFIX_SCORING, bonus: 1 };
const ABBREVIATED_SCORING: Scoring = { ...EXACT_SCORING, bonus: 2.2 };
/** A town that the user names must outrank a nearby street of another town. */
const FRAGMENT_SCORING: Scoring = { ...EXACT_SCORING, distanceWeight: 0.4 };
/** Any one wrong or extra letter is less probable than a missing letter or a swap. */
const WRONG_LETTER_SCORING: Scoring = { ...EXACT_SCORING, bonus: -2.7 };
/** A query is more probably one name than a name with an area or a number. */
const SPLIT_QUERY_PENALTY = 0.5;

/** A single Latin letter starts too many names to rank. */
const MIN_PREFIX_BYTES = 2;
const MIN_FRAGMENT_BYTES = 4;
const MIN_INEXACT_PREFIX_LENGTH = 5;
const DISTINCTIVE_KEY_LENGTH = 6;

/** A `ParsedQuery` whose area words match some areas; `areaIds` is `null` if it has no such words. */
export interface LocatedQuery extends ParsedQuery {
  areaIds: number[] | null;
}

/** A few letters start, or nearly equal, some foreign name of almost every large city. */
function getInexactPenaltyWeight(key: string): number {
  return Math.max(1, DISTINCTIVE_KEY_LENGTH + 1 - key.length);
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
  const prefixScoring = {
    ...(query.areaIds ? TYPO_SCORING : PREFIX_SCORING),
    penaltyWeight: getInexactPenaltyWeight(key),
  };
  return toLookups(query, [
    { keys: [key], isPrefix: false, scoring: EXACT_SCORING },
    { keys: abbreviatedKeys, isPrefix: false, scoring: ABBREVIATED_SCORING },
    { keys: prefixes, isPrefix: true, scoring: prefixScoring },
  ]);
}

/** Whether `key` is `variant` with a letter missing or two letters swapped. */
function isOmissionOrSwap(key: string, variant: string): boolean {
  if (variant.length !== key.length) return variant.length > key.length;
  let index = 0;
  while (key[index] === variant[index]) index++;
  return key[index + 1] !== variant[index + 1];
}

function getTypoScoring(key: string, variant: string): Scoring {
  if (variant.startsWith(key)) return MISSING_LAST_LETTER_SCORING;
  return isOmissionOrSwap(key, variant) ? TYPO_SCORING : WRONG_LETTER_SCORING;
}

/** The whole name with one typo. */
export function listTypoLookups(query: LocatedQuery): KeyLookup[] {
  const key = query.nameWords.join('');
  const variants = listTypoVariants(key);
  const penaltyWeight = getInexactPenaltyWeight(key) + 1;
  return toLookups(
    query,
    [MISSING_LAST_LETTER_SCORING, TYPO_SCORING, WRONG_LETTER_SCORING].map((scoring) => ({
      keys: variants.filter((variant) => getTypoScoring(key, variant) === scoring),
      isPrefix: false,
      scoring: { ...scoring, penaltyWeight },
    })),
  );
}

/** A whole or unfinished name with one typo. */
export function listTypoPrefixLookups(query: LocatedQuery): KeyLookup[] {
  const isPrefix = query.nameWords.join('').length > MIN_INEXACT_PREFIX_LENGTH;
  return listTypoLookups(query).map((lookup) => ({ ...lookup, isPrefix }));
}

/** The whole name, in a query that is only a part of the user's text. */
export function listFragmentLookups(query: LocatedQuery): KeyLookup[] {
  const { nameWords, areaIds, houseNumberKey } = query;
  const keys = [nameWords.join(''), getAbbreviatedKey(nameWords)].filter(
    (key) => Buffer.byteLength(key) >= MIN_FRAGMENT_BYTES,
  );
  // Without its town, a house with the same street name and number is probably another one.
  return toLookups({ ...query, houseNumberKey: areaIds && houseNumberKey }, [
    { keys, isPrefix: false, scoring: FRAGMENT_SCORING },
  ]);
}
