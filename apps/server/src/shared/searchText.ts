const MAX_WORD_LENGTH = 60;
const MIN_TYPO_LENGTH = 3;
const MAX_TYPO_LENGTH = 40;
const UNICODE_BLOCK_SIZE = 128;

/** Letters that Unicode normalization does not decompose. */
const FOLDED_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

// Chinese and Japanese are written without spaces, so each of their characters counts as a word.
const UNSPACED_CHARACTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]`;
const WORD_PATTERN = new RegExp(
  String.raw`${UNSPACED_CHARACTER}|(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{N}]){1,${MAX_WORD_LENGTH}}`,
  'gu',
);

/** Most of the gazetteer's names are one word that needs no folding. */
const PLAIN_WORD_PATTERN = new RegExp(`^[A-Za-z0-9]{1,${MAX_WORD_LENGTH}}$`);

/**
 * Splits text into lower-case words without accents or ligatures. The words hold only letters and
 * digits. Stored words depend on this function, so a change requires a migration that rebuilds them.
 */
export function tokenizeSearchText(text: string): string[] {
  if (PLAIN_WORD_PATTERN.test(text)) return [text.toLowerCase()];
  const foldedText = text
    .replace(/[‘’ʻʼʹ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}|(?<=\p{L})'(?=s\b)/gu, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => FOLDED_LETTERS[letter]);
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** The lower-case letters in the Unicode block of `letter`, which approximate its alphabet. */
function getAlphabet(letter: string): string[] {
  const codePoint = letter.codePointAt(0) ?? 0;
  const blockStart = codePoint - (codePoint % UNICODE_BLOCK_SIZE);
  const codePoints = Array.from({ length: UNICODE_BLOCK_SIZE }, (_, index) => blockStart + index);
  return String.fromCodePoint(...codePoints).match(/[\p{Ll}\p{Lo}]/gu) ?? [];
}

/** Every spelling that differs from `word` by one wrong, missing or extra letter, or by one swap. */
export function listTypoVariants(word: string): string[] {
  const letters = [...word];
  const firstLetter = /\p{L}/u.exec(word)?.[0];
  if (!firstLetter || letters.length < MIN_TYPO_LENGTH || letters.length > MAX_TYPO_LENGTH) {
    return [];
  }

  const alphabet = getAlphabet(firstLetter);
  const variants = new Set<string>();
  for (let index = 0; index <= letters.length; index++) {
    const head = letters.slice(0, index).join('');
    const [current = '', next = ''] = letters.slice(index);
    const tail = letters.slice(index + 2).join('');
    for (const letter of alphabet) variants.add(head + letter + current + next + tail);
    // A different digit is a different number, not a typo.
    if (/\d/.test(current)) continue;
    for (const letter of alphabet) variants.add(head + letter + next + tail);
    variants.add(head + next + tail);
    variants.add(head + next + current + tail);
  }
  variants.delete(word);
  return [...variants];
}
