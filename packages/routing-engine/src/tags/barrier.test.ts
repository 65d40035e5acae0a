import { describe, expect, it } from 'vitest';

import { parseBarrierAccess } from './barrier';

describe('parseBarrierAccess', () => {
  it.each([
    [{ barrier: 'gate' }, 'motorcar', 'yes'],
    [{ barrier: 'gate', access: 'private' }, 'foot', 'no'],
    [{ barrier: 'gate', locked: 'yes' }, 'foot', 'no'],
    [{ barrier: 'gate', locked: 'yes', foot: 'yes' }, 'foot', 'yes'],
    [{ barrier: 'lift_gate', locked: 'yes' }, 'bicycle', 'yes'],
    [{ barrier: 'lift_gate', locked: 'yes' }, 'motorcycle', 'no'],
    [{ barrier: 'lift_gate', locked: 'yes' }, 'horse', 'no'],
    [{ barrier: 'bollard', access: 'yes' }, 'motorcar', 'no'],
    [{ barrier: 'bollard', access: 'no', foot: 'yes' }, 'inline_skates', 'yes'],
    [{ barrier: 'stile', foot: 'yes' }, 'inline_skates', 'no'],
    [{ barrier: 'cattle_grid', horse: 'yes' }, 'horse', 'no'],
    [{ entrance: 'yes', access: 'private' }, 'foot', 'no'],
    [{ barrier: 'kerb' }, 'bicycle', 'yes'],
  ])('reads %j for %s as %s', (tags, mode, expected) => {
    expect(parseBarrierAccess(tags, mode)).toBe(expected);
  });
});
