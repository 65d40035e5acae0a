import {
  DEFAULT_IMPORT_TITLE,
  exportQuerySchema,
  importQuerySchema,
  planRequestSchema,
  roundTripRequestSchema,
  routeParamsSchema,
} from '@fernmile/contracts';
import { getCumulativeDistancesM, getDestination, toLatLon, toPosition } from '@fernmile/geometry';

import { getVisibleRoute } from '../routeAccess';
import { buildLineDraft, planDraft } from '../routeDrafts';
import { ApiError, CustomReply } from '../router';

const ROUND_TRIP_BEARINGS_DEG = [0, 60, 120];
const ROOT_ELEMENT_NAMES = { gpx: 'gpx', tcx: 'TrainingCenterDatabase' };

/** Each loop is an equilateral triangle. */
function suggestRoundTrips({ state, body: { start, distanceM } }) {
  const getCorner = (bearingDeg) =>
    toLatLon(getDestination(toPosition(start), bearingDeg, distanceM / 3));
  const items = ROUND_TRIP_BEARINGS_DEG.map((bearingDeg) =>
    planDraft(state, [start, getCorner(bearingDeg), getCorner(bearingDeg + 60), start]),
  );
  return { items };
}

function readTrackSegments(gpxText) {
  const [, ...segmentTexts] = gpxText.split('<trkseg>');
  return segmentTexts.map((text) =>
    [...text.matchAll(/<trkpt lat="(.+?)" lon="(.+?)"/g)].map(([, lat, lon]) => [
      Number(lon),
      Number(lat),
      null,
    ]),
  );
}

/** Reads only plain GPX tracks, keeps their line, and takes every break between segments for a gap. */
function importRouteFile({ body }) {
  const text = Buffer.from(body).toString();
  const segments = readTrackSegments(text);
  if (segments.length === 0) {
    const reason = text.includes('<gpx') ? 'no_line' : 'unsupported_format';
    throw new ApiError('invalid_file', 'The file has no GPX track', { reason });
  }
  const geometry = segments.flat();
  const distancesM = getCumulativeDistancesM(geometry).map(Math.round);
  const gaps = segments.slice(1).map(([firstPoint]) => {
    const index = geometry.indexOf(firstPoint);
    return {
      atDistanceM: distancesM[index - 1],
      lengthM: distancesM[index] - distancesM[index - 1],
    };
  });
  const title = /<name>(.+?)<\/name>/.exec(text)?.[1] ?? DEFAULT_IMPORT_TITLE;
  return { ...buildLineDraft(geometry), title, gaps };
}

/** The file has only its root element. */
function exportRouteFile(request) {
  const route = getVisibleRoute(request);
  return new CustomReply({
    headers: { 'content-type': 'application/xml' },
    body: `<${ROOT_ELEMENT_NAMES[request.query.format]} id="${route.id}"/>`,
  });
}

export const planningEndpoints = [
  {
    method: 'POST',
    path: '/routes/plan',
    requiresUser: true,
    body: planRequestSchema,
    handleRequest: ({ state, body }) => planDraft(state, body.waypoints),
  },
  {
    method: 'POST',
    path: '/routes/round-trips',
    requiresUser: true,
    body: roundTripRequestSchema,
    handleRequest: suggestRoundTrips,
  },
  {
    method: 'POST',
    path: '/routes/import',
    requiresUser: true,
    query: importQuerySchema,
    handleRequest: importRouteFile,
  },
  {
    method: 'GET',
    path: '/routes/:id/export',
    params: routeParamsSchema,
    query: exportQuerySchema,
    handleRequest: exportRouteFile,
  },
];
