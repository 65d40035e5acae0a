import type { OsmTags } from '../osmFeatures';
import { parseAccessValue } from './access';
import { parseConditionalValues } from './conditional';
import { MODE_KEYS, type TravelMode } from './travelMode';

/** Many parks close overnight, which concerns too few trips to deserve a detour or a warning. */
const OVERNIGHT_PATTERN = /^(sunset|dusk|(2\d|0[01]):\d\d) ?- ?(sunrise|dawn|0[0-7]:\d\d)$/;

/** When a way is closed to `mode`, as mapped; `undefined` if it has no such times. */
export function parseClosedTimes(tags: OsmTags, mode: TravelMode): string | undefined {
  for (const key of [...MODE_KEYS[mode], 'access']) {
    const conditions = parseConditionalValues(tags[`${key}:conditional`])
      .filter(({ value }) => parseAccessValue(value) === 'no')
      .map(({ condition }) => condition)
      .filter((condition) => !OVERNIGHT_PATTERN.test(condition));
    if (conditions.length > 0) return conditions.join('; ');
    if (parseAccessValue(tags[key])) break;
  }
  return undefined;
}
