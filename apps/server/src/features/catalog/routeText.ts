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
/** `WAY_COLOR:BACKGROUND:FOREGROUND`, such as `red:white_round:red_bar`, and then optional fields. */
const OSMC_SYMBOL_PATTERN =
  /^\w*:([a-z]*)\w*:((?:black|blue|brown|gray|green|orange|purple|red|white|yellow)_\w+)/;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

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

/** What a description says about a line, beyond the tags of its relation. */
interface LineFacts extends RoutePart {
  otherNames?: string[];
  sightNames?: string[];
}

/** Mappers write "fixme" in place of what they have not surveyed. */
function readTag(tags: OsmTags, key: string): string {
  const value = cleanText(tags[key] ?? '');
  return /\bfixme\b/i.test(value) ? '' : value;
}

function readListTag(tags: OsmTags, key: string): string[] {
  return readTag(tags, key).split(/\s*;\s*/);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function endSentence(text: string): string {
  return /[.!?。]$/.test(text) ? text : `${text}.`;
}

/** Returns `null` for a route that nothing identifies to a user. */
export function getRelationName(tags: OsmTags, { noun }: RouteKind): string | null {
  const name = readTag(tags, 'name') || readTag(tags, 'name:en') || readTag(tags, 'osmc:name');
  const [ref, from, to] = ['ref', 'from', 'to'].map((key) => readTag(tags, key));
  if (name.length >= MIN_TITLE_LENGTH && /\p{L}/u.test(name)) return name.replaceAll(' - ', ' – ');
  if (from && to) return from === to ? `${from} loop` : `${from} – ${to}`;
  return name || ref ? `${capitalizeText(noun)} ${name || ref}` : null;
}

/** Adds to `name` the first of the route's ends, via points and number that it lacks. */
export function qualifyRouteName(name: string, tags: OsmTags): string {
  const [ref, from, to] = ['ref', 'from', 'to'].map((key) => readTag(tags, key));
  const via = readListTag(tags, 'via').join(', ');
  if (from && to && from !== to && !name.includes(from)) return `${name}: ${from} – ${to}`;
  if (via && !name.includes(via)) return `${name} via ${via}`;
  return ref && !name.includes(ref) ? `${name}, route ${ref}` : name;
}

export function isRoundTrip({ roundtrip, from, to }: OsmTags): boolean {
  return from && to ? from === to : roundtrip === 'yes';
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
  const [from, to] = ['from', 'to'].map((key) => readTag(tags, key));
  const via = readListTag(tags, 'via').join(', ');
  // A name that has the places may have them in the opposite order.
  if (!from || (!isRoundTrip(tags) && (!to || tags.name?.includes(from)))) return '';
  const ends = isRoundTrip(tags) ? `starting and ending at ${from}` : `from ${from} to ${to}`;
  return via ? `${ends}, via ${via}` : ends;
}

function formatSummary(tags: OsmTags, { noun }: RouteKind): string {
  const scope = SCOPES_BY_NETWORK_PREFIX[NETWORK_PATTERN.exec(tags.network ?? '')?.[1] ?? ''];
  const ref = tags.ref === tags.name ? '' : readListTag(tags, 'ref').join(' / ');
  return ['Signposted', scope, noun, ref, formatItinerary(tags)].filter(Boolean).join(' ');
}

function formatWaymark(tags: OsmTags): string {
  const [, background, foreground] = OSMC_SYMBOL_PATTERN.exec(tags['osmc:symbol'] ?? '') ?? [];
  const osmcText = [foreground, background].filter(Boolean).join(' on ').replaceAll('_', ' ');
  return readTag(tags, 'symbol') || osmcText;
}

export function formatRouteDescription(
  tags: OsmTags,
  kind: RouteKind,
  { section, stage, otherNames = [], sightNames = [] }: LineFacts,
): string {
  const [description, operator] = ['description', 'operator'].map((key) => readTag(tags, key));
  const website = readTag(tags, 'website') || readTag(tags, 'url');
  const waymark = formatWaymark(tags);
  const sentences = [
    formatSummary(tags, kind),
    section ? 'This is one section; the signs continue beyond it' : '',
    stage ? `This is one of ${stage.count} stages of about a day each` : '',
    otherNames.length > 0 ? `It is also part of ${LIST_FORMAT.format(otherNames)}` : '',
    sightNames.length > 0 ? `It passes ${LIST_FORMAT.format(sightNames)}` : '',
    waymark && `Waymark: ${waymark}`,
    operator && `Maintained by ${operator}`,
  ];
  const paragraphs = [
    tags.name?.includes(description) ? '' : description,
    sentences.filter(Boolean).map(endSentence).join(' '),
    website && `More information: ${website}`,
  ];
  return truncateText(paragraphs.filter(Boolean).join('\n\n'), MAX_DESCRIPTION_LENGTH);
}
