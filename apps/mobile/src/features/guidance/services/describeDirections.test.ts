import { describeHazard } from './describeDirections';

it('omits the distance to a hazard that has been reached', () => {
  expect(describeHazard({ hazard: { type: 'steps' }, distanceM: 3 }, 'km')).toBe('Steps');
});
