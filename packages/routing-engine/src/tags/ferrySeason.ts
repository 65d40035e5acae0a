import type { OsmTags } from '../osmFeatures';
import { parseAccessValue } from './access';
import { parseConditionalValues } from './conditional';

const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(?: \\d{1,2}(?![\\d:]))?';
const MONTH_RANGE_PATTERN = new RegExp(`${MONTH}(?: ?- ?${MONTH})?`, 'g');
const CONDITIONAL_SUFFIX = ':conditional';

/** The tags such as `bicycle:conditional=yes @ (Jul-Aug)`, as pairs of base key and condition. */
function listConditionalPermissions(tags: OsmTags): [key: string, condition: string][] {
  return Object.keys(tags)
    .filter((key) => key.endsWith(CONDITIONAL_SUFFIX))
    .flatMap((key) =>
      parseConditionalValues(tags[key])
        .filter(({ value }) => parseAccessValue(value) === 'yes')
        .map(({ condition }): [string, string] => [
          key.slice(0, -CONDITIONAL_SUFFIX.length),
          condition,
        ]),
    );
}

/** The tags of a ferry as they apply while it operates. */
export function getInSeasonTags(tags: OsmTags): OsmTags {
  const permissions = listConditionalPermissions(tags).map(([key]) => [key, 'yes'] as const);
  return { ...tags, ...Object.fromEntries(permissions) };
}

/** The operating period of a ferry as mapped, or `undefined` if none is. */
export function parseFerrySeason(tags: OsmTags): string | undefined {
  if (tags.seasonal === 'no') return undefined;
  const conditions = listConditionalPermissions(tags).map(([, condition]) => condition);
  const openingRules = (tags.opening_hours ?? '')
    .split(';')
    .filter((rule) => !/\b(off|closed)\b/.test(rule));
  const monthRanges = [...conditions, ...openingRules].join(';').match(MONTH_RANGE_PATTERN);
  if (monthRanges) return [...new Set(monthRanges)].join(', ');
  return tags.seasonal === 'yes' ? 'seasonal' : tags.seasonal?.replaceAll(';', ', ');
}
