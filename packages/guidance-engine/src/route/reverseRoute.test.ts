import { expect, it } from 'vitest';

import { buildPlanarRoute, L_SHAPE, startTrip } from '../testing/planarRoutes';
import { reverseRoute } from './reverseRoute';

/** Reverses a route with turns at 200 m, 400 m and 1,400 m, and returns the turns of the result. */
function reverseTurns(turnDetails) {
  const route = buildPlanarRoute([
    [0, 0],
    [0, 200],
    [200, 200],
    [200, 1200],
    [400, 1200],
  ]);
  const instructions = route.instructions.map((instruction, index) => ({
    ...instruction,
    ...turnDetails[index - 1],
  }));
  return reverseRoute({ ...route, instructions }).instructions.slice(1, -1);
}

it('speaks a right turn as a left turn', () => {
  const trip = startTrip(reverseRoute(buildPlanarRoute(L_SHAPE)));

  trip.followPath(L_SHAPE.toReversed());

  expect(trip.listCues(1).map(({ text }) => text)).toEqual([
    'In 50 meters, turn left.',
    'Turn left.',
  ]);
  expect(trip.state.status).toBe('finished');
});

it('swaps ascent and descent', () => {
  const route = buildPlanarRoute(L_SHAPE, { ascentM: 300, descentM: 20 });

  expect(reverseRoute(route)).toMatchObject({ ascentM: 20, descentM: 300 });
});

it('takes less time down a climb', () => {
  const route = buildPlanarRoute(
    [
      [0, 0, 500],
      [0, 2000, 900],
    ],
    { durationS: 4000 },
  );

  expect(reverseRoute(route).durationS).toBeLessThan(2500);
});

it('starts a hazard at its other end', () => {
  const route = buildPlanarRoute(L_SHAPE, {
    hazards: [{ type: 'steps', atDistanceM: 100, lengthM: 50 }],
  });

  expect(reverseRoute(route).hazards).toEqual([{ type: 'steps', atDistanceM: 1850, lengthM: 50 }]);
});

it('names the street before each turn, unless the name may have changed along it', () => {
  const turns = reverseTurns([
    { streetName: 'Short Lane' },
    { streetName: 'Long Road' },
    { streetName: 'Last Street' },
  ]);

  expect(turns.map(({ streetName }) => streetName)).toEqual([undefined, 'Short Lane', undefined]);
});

it('leads toward the previous node number', () => {
  const turns = reverseTurns([
    { nodeRef: '52', nextNodeRef: '47' },
    {},
    { nodeRef: '47', nextNodeRef: '9' },
  ]);

  expect(turns[0]).toMatchObject({ nodeRef: '47', nextNodeRef: '52' });
  expect(turns[2]).toMatchObject({ nodeRef: '52', nextNodeRef: undefined });
});

it('names no next node where the link to it is not signposted', () => {
  const [turn] = reverseTurns([{ nodeRef: '52' }, {}, { nodeRef: '47' }]);

  expect(turn).toMatchObject({ nodeRef: '47', nextNodeRef: undefined });
});

it('keeps a roundabout but drops its exit number', () => {
  const [turn] = reverseTurns([{}, {}, { roundaboutExit: 1 }]);

  expect(turn).toMatchObject({ type: 'left', isRoundabout: true });
  expect(turn).not.toHaveProperty('roundaboutExit');
});
