import { ACTIVITIES, isWaterActivity, routeDraftSchema } from '@fernmile/contracts';
import { getLineLengthM } from '@fernmile/geometry';
import { createRouter, planRoute, suggestRoundTrips } from '@fernmile/routing-engine';
import { describe, expect, it } from 'vitest';

import { getRepeatedShare } from '../../bench/round-trips/lineOverlap';
import { planVaduzToMalbun, planValleyFloor } from '../../bench/route-quality/ascentRoutes';
import { createRouters } from '../../bench/route-quality/planners';
import { countRuleViolations } from '../../bench/route-quality/ruleChecks';
import { pickStreetPairs } from '../../bench/route-quality/streetPairs';
import { getTestDataPath } from '../../bench/support/inputs';
import { isBusyRoad, readRawWayIndex } from '../../bench/support/rawWayIndex';
import { buildExtractNetwork } from '../../bench/support/routingNetwork';

const VADUZ = { lat: 47.1405, lon: 9.5165 };
const ESCHEN = { lat: 47.2109, lon: 9.5224 };
const DOM_SQUARE = { lat: 52.0907, lon: 5.1214 };
const ODIJK = { lat: 52.0523, lon: 5.2402 };
const MAARSSEN = { lat: 52.1405, lon: 5.0395 };
const HAARZUILENS = { lat: 52.1213, lon: 4.9975 };

const liechtensteinPath = getTestDataPath('osm', 'liechtenstein.osm.pbf');
const liechtenstein = await buildExtractNetwork(liechtensteinPath);
const wayIndex = await readRawWayIndex(liechtensteinPath);
const utrecht = await buildExtractNetwork(getTestDataPath('osm', 'utrecht-region.osm.pbf'));

function planScenicRoute(network, activity, waypoints) {
  return planRoute(createRouter(network, activity, 'scenic'), waypoints);
}

describe.each(ACTIVITIES.filter((activity) => !isWaterActivity(activity)))('%s', (activity) => {
  it('plans from Vaduz to Eschen with a distance that matches its line', () => {
    const route = routeDraftSchema.parse(planScenicRoute(liechtenstein, activity, [VADUZ, ESCHEN]));

    expect(route.distanceM).toBeLessThan(15_000);
    expect(Math.abs(route.distanceM - getLineLengthM(route.geometry))).toBeLessThan(1);
  });

  it('uses no closed way, and has no route shorter than shortest or quicker than quickest', () => {
    const pairs = pickStreetPairs(wayIndex.streetPositions, 10, 2);

    const { routeCount, ...violations } = countRuleViolations(
      createRouters(liechtenstein, activity),
      wayIndex,
      pairs,
    );

    expect(routeCount).toBeGreaterThan(0);
    expect(violations).toEqual({ closedM: 0, notShortestCount: 0, notQuickestCount: 0 });
  });
});

describe.each(ACTIVITIES.filter(isWaterActivity))('%s', (activity) => {
  it('plans from Utrecht down the Vecht, on water only', () => {
    const { surfaces } = planScenicRoute(utrecht, activity, [DOM_SQUARE, MAARSSEN]);
    expect(surfaces.map(({ surface }) => surface)).toEqual(['water']);
  });
});

describe('ascent from SRTM', () => {
  it('is 1,150 to 1,350 m on the road from Vaduz to Malbun', () => {
    const { ascentM } = planVaduzToMalbun(liechtenstein);

    expect(ascentM).toBeGreaterThanOrEqual(1150);
    expect(ascentM).toBeLessThanOrEqual(1350);
  });

  it('is at most 4 m per km on the valley floor', () => {
    const { ascentM, distanceM } = planValleyFloor(liechtenstein);
    expect(ascentM).toBeLessThanOrEqual(0.004 * distanceM);
  });
});

describe('scenic routes', () => {
  it.each(['walk', 'cycle'])('keep %s off the main road from Vaduz to Eschen', (activity) => {
    const { geometry, distanceM } = planScenicRoute(liechtenstein, activity, [VADUZ, ESCHEN]);
    expect(wayIndex.measureLengthM(geometry, isBusyRoad)).toBeLessThan(0.05 * distanceM);
  });

  it('point toward the node number that comes next on the Dutch cycling network', () => {
    const { instructions } = planScenicRoute(utrecht, 'cycle', [HAARZUILENS, ODIJK]);
    const nodes = instructions.filter(({ nodeRef }) => nodeRef);

    const announcedRefs = nodes.flatMap(({ nextNodeRef }) => nextNodeRef ?? []);
    const reachedNodes = nodes.slice(1).filter((_, index) => nodes[index].nextNodeRef);

    expect(announcedRefs.length).toBeGreaterThan(2);
    expect(reachedNodes.map(({ nodeRef }) => nodeRef)).toEqual(announcedRefs);
  });
});

describe('round trips', () => {
  it.each([
    ['walk', 8000, liechtenstein, VADUZ],
    ['mtb', 25_000, liechtenstein, VADUZ],
    ['horse', 12_000, liechtenstein, ESCHEN],
    ['cycle', 30_000, utrecht, DOM_SQUARE],
    ['rollerblade', 15_000, utrecht, ODIJK],
    ['motorcycle', 50_000, utrecht, ODIJK],
  ])('give %s a loop of about %i m that repeats little', (activity, distanceM, network, start) => {
    const [loop] = suggestRoundTrips(createRouters(network, activity).scenic, { start, distanceM });

    expect(Math.abs(loop.distanceM - distanceM)).toBeLessThanOrEqual(0.05 * distanceM);
    expect(getRepeatedShare(loop.geometry)).toBeLessThanOrEqual(0.1);
  });
});
