import { describe, expect, it } from 'vitest';

import { parseClosedTimes } from './closedTimes';

describe('parseClosedTimes', () => {
  it.each([
    [{ 'access:conditional': 'no @ (Nov-Apr)' }, 'foot', 'Nov-Apr'],
    [{ 'access:conditional': 'no @ (Nov-Apr)', foot: 'yes' }, 'foot', undefined],
    [{ 'motor_vehicle:conditional': 'forestry @ Sa,Su' }, 'motorcycle', 'Sa,Su'],
    [{ 'motor_vehicle:conditional': 'no @ Sa,Su' }, 'bicycle', undefined],
    [{ 'access:conditional': 'no @ (22:00-06:00)' }, 'foot', undefined],
  ])('reads %j for %s as %j', (tags, mode, expected) => {
    expect(parseClosedTimes(tags, mode)).toBe(expected);
  });
});
