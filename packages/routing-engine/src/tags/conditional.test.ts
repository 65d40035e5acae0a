import { describe, expect, it } from 'vitest';

import { parseConditionalValues } from './conditional';

describe('parseConditionalValues', () => {
  it('splits at the semicolons outside parentheses', () => {
    expect(parseConditionalValues('no @ (Sa 08:00-18:00; Su); -1@PH')).toEqual([
      { value: 'no', condition: 'Sa 08:00-18:00; Su' },
      { value: '-1', condition: 'PH' },
    ]);
  });

  it('omits a limit for large vehicles', () => {
    expect(parseConditionalValues('no @ (weight>7.5)')).toEqual([]);
  });
});
