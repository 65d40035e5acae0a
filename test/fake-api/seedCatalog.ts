import { getCumulativeDistancesM, getPositionAtDistance, toLatLon } from '@fernmile/geometry';

import { buildGeometry, buildRoute, VADUZ } from '../support/routeFixtures';
import { buildDetails, getLineFields } from './routeDrafts';
import { addRoute, addUser } from './state';

function buildRegion(name, bbox, importedAt) {
  const [west, south, east, north] = bbox;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const coverage = { type: 'MultiPolygon', coordinates: [[ring]] };
  return { name, coverage, bbox, center: toLatLon(VADUZ), importedAt };
}

/** Raises the middle of the line by `ascentM`. */
function addHill(geometry, ascentM) {
  return geometry.map(([lon, lat, elevationM], index) => {
    const riseM = ascentM * Math.sin((Math.PI * index) / (geometry.length - 1));
    return [lon, lat, Math.round(elevationM + riseM)];
  });
}

/** `legs` are `[bearingDeg, distanceM]`, and `pois` are `[name, category, subtype, distanceAlongM]`. */
function addSeedRoute(
  state,
  { startPosition = VADUZ, legs, streetNames, pois, ascentM = 0, ...fields },
) {
  const flatGeometry = buildGeometry(
    legs.map(([bearingDeg, distanceM]) => ({ bearingDeg, distanceM })),
    startPosition,
  );
  const geometry = addHill(flatGeometry, ascentM);
  const distancesM = getCumulativeDistancesM(geometry);
  return addRoute(state, {
    ...buildDetails(geometry, streetNames),
    ...getLineFields(geometry),
    ascentM,
    descentM: ascentM,
    pois: pois.map(([name, category, subtype, distanceAlongM], index) => ({
      id: `node/${index + 1}`,
      name,
      category,
      subtype,
      distanceAlongM,
      ...toLatLon(getPositionAtDistance(geometry, distancesM, distanceAlongM)),
    })),
    ...fields,
  });
}

/** Adds one region, two makers and six public routes around Vaduz. Returns the routes by name. */
export function seedCatalog(state) {
  const { ownerId, makerName, createdAt } = buildRoute();
  addUser(state, { id: ownerId, displayName: makerName });
  const club = addUser(state, { displayName: 'Valley Cycling Club' });
  const clubFields = { ownerId: club.id, makerName: club.displayName, source: 'imported' };
  state.regions.push(buildRegion('liechtenstein', [9.47, 47.04, 9.64, 47.28], createdAt));

  // prettier-ignore
  return {
    /** 2 km */
    castleWalk: addSeedRoute(state, {
      title: 'Castle walk', activity: 'walk', verified: true, tags: ['reduced_traffic'],
      description: 'From the old town up to the castle.', ascentM: 120, ratings: [5, 4, 5],
      legs: [[0, 1000], [90, 1000]], streetNames: ['Schlossweg'],
      pois: [['Town Café', 'hospitality', 'cafe', 200], ['Vaduz Castle', 'culture', 'castle', 1500]],
    }),
    /** 6 km */
    forestLoop: addSeedRoute(state, {
      title: 'Forest loop', activity: 'walk', tags: ['reduced_traffic', 'unpaved'], ascentM: 260,
      startPosition: [9.53, 47.135], legs: [[90, 1500], [180, 1500], [270, 1500], [0, 1500]],
      streetNames: ['Waldweg', 'Bergstrasse', 'Feldweg'],
      pois: [['Forest spring', 'nature', 'spring', 2000], ['Valley view', 'recreation', 'viewpoint', 3000]],
    }),
    /** 14 km */
    rhineRide: addSeedRoute(state, {
      title: 'Rhine dam ride', activity: 'cycle', verified: true, tags: ['reduced_traffic'],
      ascentM: 20, ratings: [4, 4, 4, 5], startPosition: [9.51, 47.138],
      legs: [[0, 8000], [90, 2000], [0, 4000]], streetNames: ['Rheinstrasse', 'Dammweg'],
      pois: [['Schaan station', 'transport', 'station', 3500], ['Repair stand', 'services', 'bicycle_repair_station', 9000]],
    }),
    /** 42 km */
    valleyTour: addSeedRoute(state, {
      ...clubFields, title: 'Valley grand tour', activity: 'cycle', tags: ['cobblestones'],
      ascentM: 410, ratings: [3, 3, 4], startPosition: [9.515, 47.13],
      legs: [[0, 15_000], [90, 6000], [180, 15_000], [270, 6000]],
      streetNames: ['Landstrasse', 'Dorfstrasse', 'Austrasse'],
      pois: [['Village inn', 'hospitality', 'restaurant', 21_000]],
    }),
    /** 12 km */
    ridgeTrail: addSeedRoute(state, {
      ...clubFields, title: 'Ridge trail', activity: 'mtb', tags: ['unpaved'], ascentM: 780,
      ratings: [5], startPosition: [9.528, 47.146], legs: [[90, 5000], [180, 7000]],
      streetNames: ['Alpweg'], pois: [['Ridge summit', 'nature', 'peak', 6000]],
      hazards: [{ type: 'ford', atDistanceM: 4000, lengthM: 0 }],
    }),
    /** 5 km */
    canalPaddle: addSeedRoute(state, {
      title: 'Canal paddle', activity: 'kayak', startPosition: [9.512, 47.145],
      legs: [[0, 3000], [300, 2000]], streetNames: ['Binnenkanal'],
      pois: [['Canal picnic site', 'recreation', 'picnic_site', 2500]],
      surfaces: [{ surface: 'water', distanceM: 5000 }],
    }),
  };
}
