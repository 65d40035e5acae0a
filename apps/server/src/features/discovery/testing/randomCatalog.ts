import { ROUTE_SORTS, ROUTE_TAGS } from '@fernmile/contracts';
import { getDestination, normalizeBoundingBox, toLatLon } from '@fernmile/geometry';

import { Sampler } from '../../../../../../test/support/Sampler';
import { buildRoute } from '../../../../../../test/support/routeFixtures';
import { getRouteLineColumns } from '../../routes';

/** The Alps, the antimeridian, the equator at the prime meridian, and the Arctic. */
const HOTSPOTS = [
  [9.52, 47.14],
  [180, -16.8],
  [0, 0],
  [15.6, 78.2],
];
const ACTIVITIES = ['walk', 'cycle', 'mtb', 'kayak'];
const WORDS = ['castle', 'forest', 'river', 'summit', 'vineyard'];

export function createCatalogSampler(seed, ownerIds) {
  const sampler = new Sampler(seed);
  const pickInteger = (min, max) => Math.floor(sampler.pickNumber(min, max + 1));
  const pickNearby = (origin, maxDistanceM) =>
    getDestination(origin, sampler.pickNumber(0, 360), sampler.pickLogNumber(500, maxDistanceM));
  const pickPosition = () => pickNearby(sampler.pickItem(HOTSPOTS), 500_000);
  const pickOptional = (fields) => (sampler.pickBoolean(0.2) ? fields : {});

  function pickView() {
    const [lon, lat] = pickNearby(sampler.pickItem(HOTSPOTS), 20_000);
    const zoom = pickInteger(0, 14);
    const [lonRadius, latRadius] = [0, 1].map(() => sampler.pickNumber(100, 300) / 2 ** zoom);
    return {
      zoom,
      bbox: normalizeBoundingBox([
        lon - lonRadius,
        lat - latRadius,
        lon + lonRadius,
        lat + latRadius,
      ]),
    };
  }

  return {
    pickRoute(overrides) {
      const start = pickPosition();
      const geometry = [start, pickNearby(start, 20_000), pickNearby(start, 20_000)];
      const scoreCount = pickInteger(0, 8);
      const route = buildRoute({
        geometry,
        ownerId: sampler.pickItem(ownerIds),
        title: sampler.pickItem(WORDS),
        description: sampler.pickItem(WORDS),
        activity: sampler.pickItem(ACTIVITIES),
        visibility: sampler.pickBoolean(0.85) ? 'public' : sampler.pickItem(['private', 'shared']),
        isUnpublished: sampler.pickBoolean(0.05),
        verified: sampler.pickBoolean(0.4),
        tags: ROUTE_TAGS.filter(() => sampler.pickBoolean(0.5)),
        distanceM: pickInteger(1, 40) * 1000,
        scoreCount,
        scoreSum: pickInteger(scoreCount, 5 * scoreCount),
        ...overrides,
      });
      return { ...route, ...getRouteLineColumns(route), isLoop: sampler.pickBoolean(0.5) };
    },

    pickQuery: () => ({
      ...(sampler.pickBoolean(0.9) && pickView()),
      ...toLatLon(pickPosition()),
      sort: sampler.pickItem(ROUTE_SORTS),
      ...(sampler.pickBoolean(0.4) && {
        activity: [sampler.pickItem(ACTIVITIES), sampler.pickItem(ACTIVITIES)],
      }),
      ...(sampler.pickBoolean(0.5) && {
        ...pickOptional({ minKm: pickInteger(0, 20) }),
        ...pickOptional({ maxKm: pickInteger(10, 40) }),
        ...pickOptional({ minScore: pickInteger(0, 10) / 2 }),
        ...pickOptional({ tags: [sampler.pickItem(ROUTE_TAGS), sampler.pickItem(ROUTE_TAGS)] }),
        ...pickOptional({ verified: sampler.pickBoolean(0.8) }),
        ...pickOptional({ loop: sampler.pickBoolean(0.8) }),
        ...pickOptional({ q: sampler.pickItem(WORDS) }),
      }),
    }),
  };
}
