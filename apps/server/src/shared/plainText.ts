/** Makes text from a file one trimmed line that PostgreSQL can store. */
export function cleanText(text: string): string {
  return text
    .replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim()
    .normalize();
}

/** Shortens `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number, ellipsis = '…'): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - ellipsis.length).replace(/\p{Surrogate}$/u, '');
  return prefix.trimEnd() + ellipsis;
}
