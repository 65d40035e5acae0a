import { beforeEach, expect, it } from 'vitest';

import { saveRoute } from '../support/routeCalls';
import { buildGeometry } from '../support/routeFixtures';

const OTHER_GEOMETRY = buildGeometry([{ bearingDeg: 90, distanceM: 800 }]);

export function defineRouteUpdateCases({ signIn, addRoute, coveredWaypoints }) {
  let owner;
  let route;
  beforeEach(async () => {
    owner = await signIn();
    route = await addRoute({
      ownerId: owner.id,
      source: 'imported',
      verified: true,
      tags: ['unpaved'],
    });
  });

  async function updateRoute(changes, routeId = route.id) {
    return (await owner.put(`/routes/${routeId}`, changes)).body;
  }

  it('keeps the fields that the request omits', async () => {
    const { geometry, instructions, tags, visibility } = route;

    expect(await updateRoute({ title: 'Renamed' })).toMatchObject({
      title: 'Renamed',
      geometry,
      instructions,
      tags,
      visibility,
    });
  });

  it('keeps the stored line when the same waypoints are sent again', async () => {
    const waypoints = coveredWaypoints.map((waypoint, order) => ({ ...waypoint, order }));
    const planned = await addRoute({ ownerId: owner.id, source: 'planned', waypoints });

    const updated = await updateRoute({ ...planned, title: 'Renamed' }, planned.id);

    expect(updated.geometry).toEqual(planned.geometry);
  });

  it('keeps the instructions when the same geometry is sent again', async () => {
    expect((await updateRoute(route)).instructions).toEqual(route.instructions);
  });

  it('plans a new line for new waypoints', async () => {
    const { geometry, distanceM, bbox } = await saveRoute(owner, { waypoints: coveredWaypoints });

    expect(await updateRoute({ waypoints: coveredWaypoints })).toMatchObject({
      geometry,
      distanceM,
      bbox,
      source: 'planned',
    });
  });

  it('derives the figures of a new geometry', async () => {
    expect((await updateRoute({ geometry: OTHER_GEOMETRY })).distanceM).toBe(800);
  });

  it('changes nothing when planning fails', async () => {
    await updateRoute({ title: 'Renamed', waypoints: [coveredWaypoints[0], { lat: 0, lon: 0 }] });

    expect((await owner.get(`/routes/${route.id}`)).body.title).toBe(route.title);
  });

  it.each([
    ['title', true, { title: 'Renamed' }],
    ['geometry', false, { geometry: OTHER_GEOMETRY }],
    ['activity', false, { activity: 'cycle' }],
  ])('after a change of %s, verified is %s', async (_fieldName, expected, changes) => {
    expect((await updateRoute(changes)).verified).toBe(expected);
  });

  it('gives an edited route a new version', async () => {
    expect((await updateRoute({ description: 'Muddy' })).updatedAt).not.toBe(route.updatedAt);
  });

  it('keeps the version when only the visibility changes', async () => {
    expect(await updateRoute({ ...route, visibility: 'private' })).toMatchObject({
      visibility: 'private',
      updatedAt: route.updatedAt,
    });
  });

  it('refuses a body with the id of another route', async () => {
    const { id } = await addRoute();

    expect((await updateRoute({ id })).code).toBe('invalid_request');
  });

  it('deletes a route', async () => {
    await owner.delete(`/routes/${route.id}`);

    expect((await owner.get(`/routes/${route.id}`)).status).toBe(404);
  });
}
