import { randomUUID } from 'node:crypto';

import { getBoundingBox, getDestination, getLineLengthM, toLatLon } from '@fernmile/geometry';

export const VADUZ = [9.5209, 47.141];

/** Builds a geometry from legs of `{ bearingDeg, distanceM }`, with a point about every 50 m. */
export function buildGeometry(legs, start = VADUZ, elevationM = 455) {
  const geometry = [[start[0], start[1], elevationM]];
  for (const { bearingDeg, distanceM } of legs) {
    const legStart = geometry.at(-1);
    const stepCount = Math.ceil(distanceM / 50);
    for (let step = 1; step <= stepCount; step++) {
      geometry.push([
        ...getDestination(legStart, bearingDeg, (distanceM * step) / stepCount),
        elevationM,
      ]);
    }
  }
  return geometry;
}

/** A complete `Route`. The default line runs 1 km north, turns right, and runs 1 km east. */
export function buildRoute(overrides = {}) {
  const geometry =
    overrides.geometry ??
    buildGeometry([
      { bearingDeg: 0, distanceM: 1000 },
      { bearingDeg: 90, distanceM: 1000 },
    ]);
  const distanceM = Math.round(getLineLengthM(geometry));
  const turns = overrides.geometry
    ? []
    : [
        {
          type: 'right',
          text: 'Turn right onto Schlossweg',
          atDistanceM: 1000,
          streetName: 'Schlossweg',
        },
      ];
  return {
    id: randomUUID(),
    ownerId: '00000000-0000-4000-8000-000000000001',
    makerName: 'OpenStreetMap contributors',
    title: 'Castle walk',
    description: '',
    activity: 'walk',
    preference: 'scenic',
    visibility: 'public',
    source: 'signposted',
    verified: false,
    isUnpublished: false,
    isLoop: false,
    tags: [],
    scoreAvg: null,
    scoreCount: 0,
    viewerStars: null,
    geometry,
    start: toLatLon(geometry[0]),
    bbox: getBoundingBox(geometry),
    distanceM,
    durationS: Math.round(distanceM / 1.25),
    ascentM: 0,
    descentM: 0,
    waypoints: [],
    instructions: [
      { type: 'start', text: 'Start', atDistanceM: 0 },
      ...turns,
      { type: 'arrive', text: 'Arrive at your destination', atDistanceM: distanceM },
    ].map((instruction, index) => ({ index, ...instruction })),
    pois: [],
    hazards: [],
    surfaces: [{ surface: 'paved', distanceM }],
    oneWaySections: [],
    createdAt: '2026-05-01T08:00:00.000Z',
    updatedAt: '2026-05-01T08:00:00.000Z',
    ...overrides,
  };
}
