import type { Phrasebook } from './phrasebook';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const SINGULAR_UNITS = { m: 'meter', km: 'kilometer', ft: 'foot', mi: 'mile' };
const PLURAL_UNITS = { m: 'meters', km: 'kilometers', ft: 'feet', mi: 'miles' };

export const ENGLISH: Phrasebook = {
  maneuvers: {
    left: 'turn left',
    right: 'turn right',
    sharp_left: 'turn sharp left',
    sharp_right: 'turn sharp right',
    slight_left: 'turn slightly left',
    slight_right: 'turn slightly right',
    keep_left: 'keep left',
    keep_right: 'keep right',
    straight: 'continue straight',
    u_turn: 'make a U-turn',
    arrive: 'arrive at your destination',
  },
  hazards: {
    ferry: 'ferry crossing',
    ford: 'ford',
    steps: 'steps',
    dismount: 'dismount',
    demanding_path: 'demanding path',
    lock: 'lock',
    portage: 'portage',
    closure: 'possible closure',
  },
  formatDistance: (amount, unit) =>
    `${amount} ${(amount === 1 ? SINGULAR_UNITS : PLURAL_UNITS)[unit]}`,
  describeRoundaboutExit: (exitNumber) =>
    exitNumber <= ORDINALS.length
      ? `take the ${ORDINALS[exitNumber - 1]} exit`
      : `take exit ${exitNumber}`,
  addRoundabout: (clause) => `at the roundabout, ${clause}`,
  addStreet: (clause, streetName) => `${clause} onto ${streetName}`,
  addNode: (clause, nodeRef) => `at ${nodeRef} ${clause}`,
  addNextNode: (clause, nextNodeRef) => `${clause}, toward ${nextNodeRef}`,
  addDistance: (clause, distance) => `in ${distance}, ${clause}`,
  addThen: (clause) => `then ${clause}`,
  describeHazard: (hazard, distance) => `caution: ${hazard} in ${distance}`,
  describeOffRoute: (distance) => `you are off route. The route is ${distance} away`,
  describeSkip: (distance) => `continuing from here. You skipped ${distance} of the route`,
  started: 'navigation started',
  arrived: 'you have arrived',
  joined: 'you have reached the route',
  returned: 'you are back on the route',
  repeating: 'you are on an earlier part of the route',
  wrongWay: 'you are going the wrong way. Turn around',
  weakSignal: 'the GPS signal is weak',
};
