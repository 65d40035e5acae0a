import { describe, expect, it } from 'vitest';

import { parseRestrictedModes } from './turnRestriction';

describe('parseRestrictedModes', () => {
  it.each([
    [{ restriction: 'no_left_turn' }, ['bicycle', 'motorcycle', 'motorcar']],
    [{ restriction: 'no_left_turn', except: 'psv; bicycle' }, ['motorcycle', 'motorcar']],
    [{ 'restriction:motorcar': 'no_u_turn' }, ['motorcar']],
    [{ restriction: 'no_left_turn', type: 'restriction:hgv' }, []],
    [{ 'restriction:motorcar:conditional': 'no_left_turn @ (07:00-09:00)' }, ['motorcar']],
    [{ restriction: 'no_right_turn_on_red' }, []],
    [{ restriction: 'only_straight_on' }, []],
  ])('finds that %j prohibits a turn for %j', (tags, expected) => {
    expect(parseRestrictedModes({ type: 'restriction', ...tags }, 'no')).toEqual(expected);
  });
});
