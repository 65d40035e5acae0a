import {
  getBearingDeg,
  getCumulativeDistancesM,
  getDistanceM,
  getMetersPerDegreeLon,
  getTurnAngleDeg,
  METERS_PER_DEGREE_LAT,
  toLatLon,
  wrapDegrees,
} from '@fernmile/geometry';

import { createGuidanceState } from '../guidanceState';
import { composeAnnouncementText } from '../phrases/composePhrase';
import { reduceGuidance } from '../reduceGuidance';
import { prepareGuidanceRoute, toRouteDistanceM } from '../route/guidanceRoute';
import { simulateTrace } from './simulateTrace';

// Tests draw routes and trips as lists of [east, north] points, in meters from ORIGIN.

const ORIGIN = [9.5, 47.1];

export const L_SHAPE = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
];
export const SQUARE_LOOP = [
  [0, 0],
  [0, 500],
  [500, 500],
  [500, 0],
  [8, 0],
];
export const OUT_AND_BACK = [
  [0, 0],
  [0, 1000],
  [0, 0],
];
/** A 300 m stem, a 1,200 m loop that starts northward and returns from the east, and the stem again. */
export const STEM_AND_LOOP = [
  [0, 0],
  [0, 300],
  [0, 600],
  [300, 600],
  [300, 300],
  [0, 300],
  [0, 0],
];
/** Crosses itself at [0, 300], after 300 m and after 1,500 m. */
export const FIGURE_EIGHT = [
  [0, 0],
  [0, 600],
  [300, 600],
  [300, 300],
  [-300, 300],
  [-300, 0],
  [0, 0],
];

export function toLonLat([eastM, northM], origin = ORIGIN) {
  const lat = origin[1] + northM / METERS_PER_DEGREE_LAT;
  return [wrapDegrees(origin[0] + eastM / getMetersPerDegreeLon(origin[1])), lat];
}

function getTurnType(previous, corner, next) {
  const angleDeg = getTurnAngleDeg(getBearingDeg(previous, corner), getBearingDeg(corner, next));
  if (Math.abs(angleDeg) < 20) return 'straight';
  if (Math.abs(angleDeg) > 170) return 'u_turn';
  return angleDeg > 0 ? 'right' : 'left';
}

/** A route with an instruction at each of `points`. */
export function buildPlanarRoute(points, { origin, ...overrides } = {}) {
  const geometry = points.map((point) => [...toLonLat(point, origin), point[2] ?? null]);
  const distancesM = getCumulativeDistancesM(geometry);
  const turnTypes = geometry
    .slice(1, -1)
    .map((corner, index) => getTurnType(geometry[index], corner, geometry[index + 2]));
  return {
    activity: 'walk',
    isLoop: getDistanceM(geometry[0], geometry.at(-1)) <= 200,
    geometry,
    distanceM: Math.round(distancesM.at(-1)),
    ascentM: null,
    descentM: null,
    instructions: ['start', ...turnTypes, 'arrive'].map((type, index) => ({
      index,
      type,
      text: type,
      atDistanceM: Math.round(distancesM[index]),
    })),
    hazards: [],
    ...overrides,
  };
}

/** Drives the reducer. `routeOrPoints` is a route, or the points for `buildPlanarRoute`. */
export function startTrip(routeOrPoints, savedTrip) {
  const route = prepareGuidanceRoute(
    Array.isArray(routeOrPoints) ? buildPlanarRoute(routeOrPoints) : routeOrPoints,
  );
  const trip = {
    route,
    state: createGuidanceState(route, savedTrip),
    progressM: 0,
    timestampMs: -1000,
    /** `{ fix, status, progressM }` for each fix. */
    steps: [],
    /** Each has the `text`, and the `timestampMs` and `traveledM` of its fix. */
    announcements: [],

    sendEvent(event) {
      const { state, effects } = reduceGuidance(route, trip.state, event);
      trip.state = state;
      trip.progressM = toRouteDistanceM(route, state.trip.progressM);
      for (const announcement of effects) {
        const text = composeAnnouncementText(announcement, { language: 'en', units: 'km' });
        const { timestampMs, traveledM } = event.fix ?? {};
        trip.announcements.push({ ...announcement, text, timestampMs, traveledM });
      }
    },
    sendFix(fix) {
      trip.sendEvent({ type: 'fix', fix });
      trip.steps.push({ fix, status: trip.state.status, progressM: trip.progressM });
    },
    /** One fix at `point`, a second after the last. */
    reportPosition(point, overrides) {
      trip.timestampMs += 1000;
      const { timestampMs } = trip;
      trip.sendFix({ timestampMs, ...toLatLon(toLonLat(point)), accuracyM: 5, ...overrides });
    },
    holdPosition(point, durationS, overrides) {
      for (let second = 0; second < durationS; second++) trip.reportPosition(point, overrides);
    },
    followPath(points, { origin, ...options } = {}) {
      const path = points.map((point) => toLonLat(point, origin));
      const startTimestampMs = trip.timestampMs + 1000;
      const fixes = simulateTrace(path, { speedKmh: 4, startTimestampMs, ...options });
      fixes.forEach(trip.sendFix);
      trip.timestampMs = fixes.at(-1).timestampMs;
    },
    skipTime(durationS) {
      trip.timestampMs += durationS * 1000;
    },
    listAnnouncements(announcementType) {
      return trip.announcements.filter((item) => item.announcementType === announcementType);
    },
    listCues(instructionIndex) {
      return trip.announcements.filter(
        ({ instruction }) => instruction?.index === instructionIndex,
      );
    },
    /** Types of the announcements that are neither instructions nor hazards. */
    listAlertTypes() {
      return trip.announcements
        .map(({ announcementType }) => announcementType)
        .filter((type) => type !== 'instruction' && type !== 'hazard');
    },
    /** For a trip that followed the whole route in one `followPath`. */
    getMaxProgressErrorM() {
      return trip.steps
        .filter(({ status }) => status !== 'finished')
        .reduce(
          (maxErrorM, { fix, progressM }) =>
            Math.max(maxErrorM, Math.abs(progressM - fix.traveledM)),
          0,
        );
    },
  };
  return trip;
}
