import { randomUUID } from 'node:crypto';

import { createShareToken } from './members';
import { buildGeometry } from './routeFixtures';

/** Two points about 1 km apart in the `monaco` sample region. */
export const MONACO_WAYPOINTS = [
  { lat: 43.7325, lon: 7.4189 },
  { lat: 43.7393, lon: 7.4272 },
];

/** A body for `POST /routes`. Its line, 500 m north from Vaduz, needs no imported region. */
export function buildRouteRequest(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Evening walk',
    activity: 'walk',
    geometry: buildGeometry([{ bearingDeg: 0, distanceM: 500 }]),
    ...overrides,
  };
}

function getSuccessBody({ status, body }) {
  if (status >= 300) throw new Error(`Expected a 2xx status, got ${status}: ${body.message}`);
  return body;
}

/** Saves a route through the API, and returns it. */
export async function saveRoute(owner, overrides) {
  return getSuccessBody(await owner.post('/routes', buildRouteRequest(overrides)));
}

/** Creates a link through the API, and returns its token. */
export async function shareRoute(owner, routeId) {
  const reply = await owner.post(`/routes/${routeId}/share`, { token: createShareToken() });
  return getSuccessBody(reply).token;
}
