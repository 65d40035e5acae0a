import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from '@fernmile/contracts';
import type { OsmTags } from '@fernmile/routing-engine';

import { cleanText, truncateText } from '../../shared/plainText';
import type { RouteKind } from './routeKinds';

const SCOPES_BY_NETWORK_PREFIX: Partial<Record<string, string>> = {
  i: 'international',
  n: 'national',
  r: 'regional',
  l: 'local',
};
/** Values such as `lwn` and `icn`, whose first letter is the scope. */
const NETWORK_PATTERN = /^([inrl])[a-z]n$/;

/** Position among the sections of a route, or among the stages of a line; `number` starts at 1. */
interface Ordinal {
  number: number;
  count: number;
}

/** Says which part of its route a line is. A whole route has neither field. */
export interface RoutePart {
  section?: Ordinal;
  stage?: Ordinal;
}

/** Mappers write "fixme" in place of what they have not surveyed. */
function readTag(tags: OsmTags, key: string): string {
  const value = cleanText(tags[key] ?? '');
  return /\bfixme\b/i.test(value) ? '' : value;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function endSentence(text: string): string {
  return /[.!?。]$/.test(text) ? text : `${text}.`;
}

/** Returns `null` for a route that nothing identifies to a user. */
export function getRouteName(tags: OsmTags, { noun }: RouteKind): string | null {
  const [name, ref, from, to] = ['name', 'ref', 'from', 'to'].map((key) => readTag(tags, key));
  if (name.length >= MIN_TITLE_LENGTH && /\p{L}/u.test(name)) return name.replaceAll(' - ', ' – ');
  if (from && to) return from === to ? `${from} loop` : `${from} – ${to}`;
  return name || ref ? `${capitalizeText(noun)} ${name || ref}` : null;
}

export function formatRouteTitle(name: string, { section, stage }: RoutePart): string {
  const labels = [
    section && (section.count > 1 ? `section ${section.number}` : 'section'),
    stage && `stage ${stage.number} of ${stage.count}`,
  ].filter(Boolean);
  const suffix = labels.length > 0 ? ` (${labels.join(', ')})` : '';
  return truncateText(name, MAX_TITLE_LENGTH - suffix.length) + suffix;
}

function formatItinerary(tags: OsmTags): string {
  const [from, to, via] = ['from', 'to', 'via'].map((key) => readTag(tags, key));
  const isRoundTrip = from === to || (!to && tags.roundtrip === 'yes');
  // A name that has the places may have them in the opposite order.
  if (!from || (!isRoundTrip && (!to || tags.name?.includes(from)))) return '';
  const ends = isRoundTrip ? `starting and ending at ${from}` : `from ${from} to ${to}`;
  return via ? `${ends}, via ${via.replace(/\s*;\s*/g, ', ')}` : ends;
}

function formatSummary(tags: OsmTags, { noun }: RouteKind): string {
  const scope = SCOPES_BY_NETWORK_PREFIX[NETWORK_PATTERN.exec(tags.network ?? '')?.[1] ?? ''];
  const ref = tags.ref === tags.name ? '' : readTag(tags, 'ref').replace(/\s*;\s*/g, ' / ');
  return ['Signposted', scope, noun, ref, formatItinerary(tags)].filter(Boolean).join(' ');
}

export function formatRouteDescription(tags: OsmTags, kind: RouteKind, part: RoutePart): string {
  const [symbol, operator] = ['symbol', 'operator'].map((key) => readTag(tags, key));
  const website = readTag(tags, 'website') || readTag(tags, 'url');
  const sentences = [
    formatSummary(tags, kind),
    part.section ? 'This is one section; the signs continue beyond it' : '',
    part.stage ? `It is divided into ${part.stage.count} stages of about a day each` : '',
    symbol && `Waymark: ${symbol}`,
    operator && `Maintained by ${operator}`,
  ];
  const paragraphs = [
    readTag(tags, 'description'),
    sentences.filter(Boolean).map(endSentence).join(' '),
    website && `More information: ${website}`,
  ];
  return truncateText(paragraphs.filter(Boolean).join('\n\n'), MAX_DESCRIPTION_LENGTH);
}
