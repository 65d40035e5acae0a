import { describe, expect, it } from 'vitest';

import { parseFerrySeason } from './ferrySeason';

describe('parseFerrySeason', () => {
  it.each([
    [{ opening_hours: 'Jul-Aug 10:00-18:00' }, 'Jul-Aug'],
    [{ opening_hours: 'Apr 01-Oct 31 09:00-17:00; Nov-Mar off' }, 'Apr 01-Oct 31'],
    [{ opening_hours: 'Mo-Su 07:00-22:00; Dec 25 off' }, undefined],
    [{ 'bicycle:conditional': 'yes @ (Jul-Aug)' }, 'Jul-Aug'],
    [{ seasonal: 'spring;summer' }, 'spring, summer'],
    [{ seasonal: 'yes' }, 'seasonal'],
    [{ seasonal: 'no', opening_hours: 'Apr-Sep 07:00-22:00; Oct-Mar 08:00-18:00' }, undefined],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseFerrySeason(tags)).toEqual(expected);
  });
});
