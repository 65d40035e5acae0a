/** Splits text into lower-case words without accents. */
export function tokenizeSearchText(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();
  return foldedText.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}
