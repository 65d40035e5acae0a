import { describe, expect, it } from 'vitest';

import { parseTravelDirections } from './oneWay';

describe('parseTravelDirections', () => {
  it.each([
    [{}, 'motorcar', 'both'],
    [{ oneway: 'yes' }, 'motorcar', 'forward'],
    [{ oneway: '-1' }, 'bicycle', 'backward'],
    [{ oneway: 'reversible' }, 'motorcar', 'neither'],
    [{ junction: 'roundabout' }, 'bicycle', 'forward'],
    [{ highway: 'motorway' }, 'motorcycle', 'forward'],
    [{ oneway: 'yes' }, 'foot', 'both'],
    [{ 'oneway:foot': 'yes' }, 'foot', 'forward'],
    [{ oneway: 'yes', cycleway: 'opposite_lane' }, 'bicycle', 'both'],
    [{ oneway: 'yes', 'cycleway:left': 'track' }, 'bicycle', 'forward'],
    [{ oneway: 'yes', 'cycleway:left': 'lane', 'cycleway:left:oneway': '-1' }, 'bicycle', 'both'],
    [{ oneway: 'yes', 'bicycle:backward': 'yes' }, 'bicycle', 'both'],
    [{ 'motor_vehicle:forward': 'no' }, 'motorcar', 'backward'],
    [{ 'oneway:conditional': 'yes @ Su' }, 'motorcar', 'forward'],
    [{ oneway: 'yes', 'oneway:conditional': '-1 @ (12:00-20:00)' }, 'motorcar', 'neither'],
    [{ oneway: 'yes', 'oneway:conditional': 'no @ Su' }, 'motorcar', 'forward'],
    [{ highway: 'steps', conveying: 'backward' }, 'foot', 'backward'],
    [{ highway: 'steps', oneway: 'yes' }, 'foot', 'forward'],
    [{ rapids: '2' }, 'canoe', 'forward'],
    [{ 'oneway:boat': 'yes' }, 'canoe', 'forward'],
  ])('reads %j for %s as %s', (tags, mode, expected) => {
    expect(parseTravelDirections(tags, mode)).toBe(expected);
  });
});
