import { tokenizeSearchText } from '../../shared/searchText';
import { getHouseNumberKey, removeDivisionType } from './searchKeys';

const MAX_WORD_COUNT = 16;

const HOUSE_NUMBER = String.raw`\d\w*(?: (?:[a-z]|bis|ter|bs|hs|\d{1,3}))*`;
const LEADING_HOUSE_NUMBER_PATTERN = new RegExp(`^${HOUSE_NUMBER}(?= |$)`);
const TRAILING_HOUSE_NUMBER_PATTERN = new RegExp(`(?<=^| )${HOUSE_NUMBER}$`);
/** The position of the missing space in "Landstrasse12". */
const ATTACHED_NUMBER_PATTERN = /(?<=\p{L}{3})(?=\d)/gu;
const NUMBER_MARKERS = new Set(['nr', 'no']);

/** One way to split a query. "Landstrasse 12 Vaduz" has a name, a house number and an area word. */
export interface ParsedQuery {
  nameWords: string[];
  houseNumberKey: string | null;
  /** Words that must name the town, region or country. */
  areaWords: string[];
  isAreaFirst: boolean;
}

/** Drops numbers, and the letters that accompany a postcode: "FL-9490", "3511 AB". */
function removePostcodes(words: string[]): string[] {
  return words.filter((word, index) => {
    const neighbors = [words[index - 1], words[index + 1]];
    const isPostcodeLetters = /^[a-z]{1,2}$/.test(word) && /\d{4}/.test(neighbors.join(' '));
    return !isPostcodeLetters && !/\d/.test(word);
  });
}

function parseAroundName(words: string[], nameStart: number, nameEnd: number): ParsedQuery | null {
  const wordsBefore = words.slice(0, nameStart);
  const wordsAfter = words.slice(nameEnd);
  const numberBefore =
    TRAILING_HOUSE_NUMBER_PATTERN.exec(wordsBefore.join(' '))?.[0].split(' ') ?? [];
  const numberAfter = LEADING_HOUSE_NUMBER_PATTERN.exec(wordsAfter.join(' '))?.[0].split(' ') ?? [];
  // In "4 Rue Grimaldi, 98000 Monaco" the number after the name is the postcode.
  const isNumberFirst = numberBefore.length > 0 && !/^\d{1,3}(\D|$)/.test(numberAfter[0] ?? '');
  const numberWords = isNumberFirst ? numberBefore : numberAfter;

  // A number's first word stays for now, so that the letters of a postcode are recognized.
  const areaBefore = removePostcodes(wordsBefore.slice(0, nameStart - numberBefore.length + 1));
  const areaAfter = removePostcodes(wordsAfter.toSpliced(1, numberAfter.length - 1));
  if (areaBefore.length > 0 && areaAfter.length > 0) return null;
  return {
    nameWords: words.slice(nameStart, nameEnd),
    houseNumberKey: numberWords.length > 0 ? getHouseNumberKey(numberWords) : null,
    areaWords: removeDivisionType([...areaBefore, ...areaAfter]),
    isAreaFirst: areaBefore.length > 0,
  };
}

export function getQueryWords(text: string): string[] {
  return tokenizeSearchText(text.replace(ATTACHED_NUMBER_PATTERN, ' '))
    .filter(
      (word, index, words) => !(NUMBER_MARKERS.has(word) && /^\d/.test(words[index + 1] ?? '')),
    )
    .slice(0, MAX_WORD_COUNT);
}

/** Every split of `words` that has the area on one side of the name. The data decides among them. */
export function parseQuery(words: string[]): ParsedQuery[] {
  const parsedQueries: ParsedQuery[] = [];
  for (let nameStart = 0; nameStart < words.length; nameStart++) {
    for (let nameEnd = words.length; nameEnd > nameStart; nameEnd--) {
      const parsedQuery = parseAroundName(words, nameStart, nameEnd);
      if (parsedQuery) parsedQueries.push(parsedQuery);
    }
  }
  return parsedQueries;
}
