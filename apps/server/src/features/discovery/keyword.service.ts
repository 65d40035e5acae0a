import type { Database } from '../../database';
import { formatTextQuery } from '../../database/searchSql';
import { listTypoVariants } from '../../shared/searchText';
import { countKeywordMatches, findPrefixUsages, type PrefixUsage } from './keyword.repository';
import type { KeywordMatch } from './routeSearch';

/** A large catalog contains most typos, so a word that exists also gets its far commoner variants. */
const MIN_CORRECTION_FREQUENCY_RATIO = 50;
const MAX_TYPO_ROUTE_COUNT = 20;
const MIN_CORRECTED_PREFIX_LENGTH = 5;
const MAX_RARE_ROUTE_COUNT = 7000;
/** Each "e" that "Schoenbuehl" has more than "Schönbühl". */
const SPELLED_OUT_UMLAUT_PATTERN = /(?<=[aou])e/g;

/** What one word of the query can stand for. */
interface Spellings {
  word: string;
  typed: PrefixUsage | undefined;
  corrections: PrefixUsage[];
}

async function findSpellings(database: Database, word: string): Promise<Spellings> {
  const variants = [word.replace(SPELLED_OUT_UMLAUT_PATTERN, ''), ...listTypoVariants(word)];
  const prefixes = new Set([word, ...variants.filter((variant) => variant.length > 2)]);
  const usages = await findPrefixUsages(database, [...prefixes]);
  const variantUsages = usages.filter(({ prefix }) => prefix !== word);
  const wholeWords = variantUsages.filter(({ isWholeWord }) => isWholeWord);
  const partialWords = variantUsages.filter(
    ({ prefix }) => prefix.length >= MIN_CORRECTED_PREFIX_LENGTH,
  );
  return {
    word,
    typed: usages.find(({ prefix }) => prefix === word),
    corrections: wholeWords.length > 0 ? wholeWords : partialWords,
  };
}

function keepLikelyCorrections(spellings: Spellings): Spellings {
  const { word, typed, corrections } = spellings;
  if (!typed) return spellings;
  const isLikely = ({ prefix, isWholeWord, routeCount }: PrefixUsage): boolean =>
    isWholeWord &&
    !word.startsWith(prefix) &&
    typed.routeCount <= MAX_TYPO_ROUTE_COUNT &&
    routeCount >= typed.routeCount * MIN_CORRECTION_FREQUENCY_RATIO;
  return { ...spellings, corrections: corrections.filter(isLikely) };
}

function listUsages({ typed, corrections }: Spellings): PrefixUsage[] {
  return typed ? [typed, ...corrections] : corrections;
}

function listAlternatives(spellings: Spellings, isOnlyWord: boolean): string[] {
  const usages = listUsages(spellings);
  // "Stage 1" must not find "Stage 12".
  if (usages.length === 0 || /^\d+$/.test(spellings.word)) return [spellings.word];
  // A row is tested faster against prefixes, but the index intersects listed words much faster.
  return usages.flatMap(({ prefix, words }) => (words && !isOnlyWord ? words : [`${prefix}:*`]));
}

function getRouteCount(spellings: Spellings): number {
  return listUsages(spellings).reduce((sum, { routeCount }) => sum + routeCount, 0);
}

function buildKeywordMatch(querySpellings: Spellings[]): KeywordMatch {
  const isOnlyWord = querySpellings.length === 1;
  return {
    textQuery: formatTextQuery(
      querySpellings.map((spellings) => listAlternatives(spellings, isOnlyWord)),
    ),
    isRare: Math.min(...querySpellings.map(getRouteCount)) <= MAX_RARE_ROUTE_COUNT,
  };
}

/**
 * Every one of `words` must start a word of the route. Typos are judged against the whole catalog,
 * so adding a filter never adds a result.
 */
export async function resolveKeywords(database: Database, words: string[]): Promise<KeywordMatch> {
  const querySpellings: Spellings[] = [];
  for (const word of words) querySpellings.push(await findSpellings(database, word));

  const likelyMatch = buildKeywordMatch(querySpellings.map(keepLikelyCorrections));
  if (words.length === 1) return likelyMatch;

  const { textQuery } = likelyMatch;
  const routeCount = await countKeywordMatches(database, textQuery, MAX_RARE_ROUTE_COUNT + 1);
  if (routeCount > 0) return { textQuery, isRare: routeCount <= MAX_RARE_ROUTE_COUNT };

  // The words never occur together: they are a split compound, or a typo has formed another word.
  const word = words.join('');
  const typed = (await findPrefixUsages(database, [word])).at(0);
  return buildKeywordMatch(typed ? [{ word, typed, corrections: [] }] : querySpellings);
}
