import type { RoadClass } from './roadClass';

/** How large a way looks to someone who arrives at a junction. */
export const PROMINENCE = { driveway: 0, path: 1, lane: 2, street: 3, road: 4, mainRoad: 5 };

const PROMINENCE_BY_CLASS = new Map<RoadClass, number>([
  ['motorway', PROMINENCE.mainRoad],
  ['trunk', PROMINENCE.mainRoad],
  ['primary', PROMINENCE.mainRoad],
  ['secondary', PROMINENCE.mainRoad],
  ['tertiary', PROMINENCE.road],
  ['unclassified', PROMINENCE.street],
  ['residential', PROMINENCE.street],
  ['living_street', PROMINENCE.street],
  ['pedestrian', PROMINENCE.street],
  ['waterway', PROMINENCE.street],
  ['service', PROMINENCE.lane],
  ['track', PROMINENCE.lane],
  ['cycleway', PROMINENCE.lane],
  ['driveway', PROMINENCE.driveway],
]);

export function getProminence(roadClass: RoadClass): number {
  return PROMINENCE_BY_CLASS.get(roadClass) ?? PROMINENCE.path;
}
