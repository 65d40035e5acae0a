import { describe, expect, it } from 'vitest';

import { parseNodeRefs } from './nodeRefs';

describe('parseNodeRefs', () => {
  it.each([
    [
      { rcn_ref: '52', rwn_ref: 'K7' },
      { bicycle: '52', foot: 'K7' },
    ],
    [{ rcn_ref: '05', lcn_ref: '9' }, { bicycle: '05' }],
    [{ rcn_ref: '?' }, {}],
  ])('reads %j as %j', (tags, expected) => {
    expect(parseNodeRefs(tags)).toEqual(expected);
  });
});
