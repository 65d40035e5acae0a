import { bookmarkPageSchema } from '@fernmile/contracts';
import { beforeEach, expect, it } from 'vitest';

import { buildRouteRequest, saveRoute, shareRoute } from '../support/routeCalls';

export function defineBookmarkCases({ signIn }) {
  let owner;
  let recipient;
  let route;
  let shareToken;
  beforeEach(async () => {
    [owner, recipient] = await Promise.all([signIn(), signIn()]);
    route = await saveRoute(owner);
    shareToken = await shareRoute(owner, route.id);
    await recipient.put(`/bookmarks/${route.id}?shareToken=${shareToken}`);
  });

  const listBookmarks = async (client = recipient) => (await client.get('/bookmarks')).body.items;

  it('lists a bookmark with its route and the token that granted it', async () => {
    expect(await listBookmarks()).toMatchObject([
      { routeId: route.id, isAvailable: true, shareToken, route: { title: route.title } },
    ]);
  });

  it('replies with exactly the fields of the contract', async () => {
    const { body } = await recipient.get('/bookmarks');

    expect(bookmarkPageSchema.parse(body)).toEqual(body);
  });

  it('stores a repeated bookmark once', async () => {
    await recipient.put(`/bookmarks/${route.id}?shareToken=${shareToken}`);

    expect(await listBookmarks()).toHaveLength(1);
  });

  it.each([
    ['revokes the link', () => owner.delete(`/routes/${route.id}/share`)],
    ['makes the route private', () => owner.put(`/routes/${route.id}`, { visibility: 'private' })],
    ['deletes the route', () => owner.delete(`/routes/${route.id}`)],
    ['deletes the account', () => owner.delete('/me')],
  ])('reveals nothing of the route after its owner %s', async (_description, endAccess) => {
    await endAccess();

    expect(await listBookmarks()).toEqual([
      {
        routeId: route.id,
        isAvailable: false,
        route: null,
        shareToken: null,
        createdAt: expect.any(String),
      },
    ]);
  });

  it('stays unavailable when the owner creates a new link', async () => {
    await owner.delete(`/routes/${route.id}/share`);
    await shareRoute(owner, route.id);

    expect(await listBookmarks()).toMatchObject([{ isAvailable: false }]);
  });

  it('becomes available when it is made again with a new link', async () => {
    await owner.delete(`/routes/${route.id}/share`);
    const newToken = await shareRoute(owner, route.id);
    await recipient.put(`/bookmarks/${route.id}?shareToken=${newToken}`);

    expect(await listBookmarks()).toMatchObject([{ isAvailable: true, shareToken: newToken }]);
  });

  it('gets no access from the link of another route', async () => {
    const otherRoute = await saveRoute(owner, { visibility: 'public' });
    await recipient.put(`/bookmarks/${otherRoute.id}?shareToken=${shareToken}`);
    await owner.put(`/routes/${otherRoute.id}`, { visibility: 'shared' });

    expect(await listBookmarks()).toContainEqual(
      expect.objectContaining({ routeId: otherRoute.id, isAvailable: false }),
    );
  });

  it('keeps the id of its deleted route from being used again', async () => {
    await owner.delete(`/routes/${route.id}`);

    expect((await owner.post('/routes', buildRouteRequest({ id: route.id }))).status).toBe(409);
  });

  it('removes an unavailable bookmark', async () => {
    await owner.delete(`/routes/${route.id}`);
    await recipient.delete(`/bookmarks/${route.id}`);

    expect(await listBookmarks()).toEqual([]);
  });

  it("deletes the owner's own bookmark with the route", async () => {
    await owner.put(`/bookmarks/${route.id}`);
    await owner.delete(`/routes/${route.id}`);

    expect(await listBookmarks(owner)).toEqual([]);
  });
}
