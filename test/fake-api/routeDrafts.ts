import { MAX_LOOP_GAP_M } from '@fernmile/contracts';
import {
  containsPosition,
  getBearingDeg,
  getBoundingBox,
  getCumulativeDistancesM,
  getDistanceM,
  getTurnAngleDeg,
  toLatLon,
} from '@fernmile/geometry';

import { ApiError } from './router';

const MIN_TURN_ANGLE_DEG = 45;
const SPEED_MPS = 2.5;
const VALLEY_ELEVATION_M = 455;

function buildInstructions(geometry, streetNames) {
  const distancesM = getCumulativeDistancesM(geometry).map(Math.round);
  const turns = [];
  for (let index = 1; index < geometry.length - 1; index++) {
    const angleDeg = getTurnAngleDeg(
      getBearingDeg(geometry[index - 1], geometry[index]),
      getBearingDeg(geometry[index], geometry[index + 1]),
    );
    if (Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) continue;
    const type = angleDeg > 0 ? 'right' : 'left';
    const streetName = streetNames[turns.length];
    const text = streetName ? `Turn ${type} onto ${streetName}` : `Turn ${type}`;
    turns.push({ type, text, streetName, atDistanceM: distancesM[index] });
  }
  return [
    { type: 'start', text: 'Start', atDistanceM: 0 },
    ...turns,
    { type: 'arrive', text: 'Arrive at your destination', atDistanceM: distancesM.at(-1) },
  ].map((instruction, index) => ({ index, ...instruction }));
}

/** `RouteDetails` of a line, with a turn at each corner. `streetNames` name the turns in order. */
export function buildDetails(geometry, streetNames = []) {
  const instructions = buildInstructions(geometry, streetNames);
  const distanceM = instructions.at(-1).atDistanceM;
  return {
    geometry,
    instructions,
    distanceM,
    durationS: Math.round(distanceM / SPEED_MPS),
    ascentM: 0,
    descentM: 0,
    hazards: [],
    surfaces: [{ surface: 'paved', distanceM }],
    oneWaySections: [],
  };
}

export function getLineFields(geometry) {
  return {
    start: toLatLon(geometry[0]),
    bbox: getBoundingBox(geometry),
    isLoop: getDistanceM(geometry[0], geometry.at(-1)) <= MAX_LOOP_GAP_M,
  };
}

export function buildLineDraft(geometry) {
  return { ...buildDetails(geometry), waypoints: [], suggestedTags: [] };
}

/** Joins the waypoints with straight lines. A waypoint outside `state.regions` is refused. */
export function planDraft(state, waypoints) {
  const geometry = waypoints.map(({ lat, lon }) => [lon, lat, VALLEY_ELEVATION_M]);
  const waypointIndex = geometry.findIndex(
    (position) => !state.regions.some((region) => containsPosition(region.bbox, position)),
  );
  if (waypointIndex >= 0) {
    throw new ApiError('outside_coverage', `Waypoint ${waypointIndex} is outside every region`, {
      waypointIndex,
      legIndex: Math.max(0, waypointIndex - 1),
    });
  }
  return {
    ...buildLineDraft(geometry),
    waypoints: waypoints.map(({ lat, lon }, order) => ({ lat, lon, order })),
  };
}
