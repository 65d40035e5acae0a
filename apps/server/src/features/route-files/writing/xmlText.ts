import { escapeUTF8 } from 'entities';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** XML 1.0 cannot represent these, not even as character references. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** An element with escaped text, or nothing when there is no text. */
export function formatTextElement(name: string, text: string | undefined): string {
  if (!text) return '';
  return `<${name}>${escapeUTF8(text.replace(FORBIDDEN_CHARACTER_PATTERN, ''))}</${name}>`;
}

/** Never in exponent notation, which `xsd:decimal` forbids. */
export function formatLat(lat: number): string {
  return lat.toFixed(7);
}

/** Both schemas exclude 180. */
export function formatLon(lon: number): string {
  return lon.toFixed(7).replace(/^180/, '-180');
}

export function formatRootTag(
  name: string,
  namespace: string,
  schemaUrl: string,
  attributes = '',
): string {
  return `<${name}${attributes} xmlns="${namespace}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${namespace} ${schemaUrl}">`;
}

export function joinLines(lines: string[]): string {
  return `${lines.filter(Boolean).join('\n')}\n`;
}
