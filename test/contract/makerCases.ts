import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { saveRoute } from '../support/routeCalls';

export function defineMakerCases({ visitor, signIn }) {
  let maker;
  let member;
  beforeEach(async () => {
    [maker, member] = await Promise.all([signIn({ displayName: 'Hill walker' }), signIn()]);
  });

  it('shows a profile that counts public routes only and has no email address', async () => {
    await saveRoute(maker, { visibility: 'public' });
    await saveRoute(maker, { visibility: 'shared' });
    await member.post(`/follows/${maker.id}`);

    expect((await visitor.get(`/makers/${maker.id}`)).body).toEqual({
      id: maker.id,
      displayName: 'Hill walker',
      routeCount: 1,
      followerCount: 1,
      isFollowed: false,
      isBlocked: false,
    });
  });

  it('answers an unknown maker with 404', async () => {
    expect((await visitor.get(`/makers/${randomUUID()}`)).status).toBe(404);
  });

  describe.each([
    ['/follows', 'isFollowed'],
    ['/blocks', 'isBlocked'],
  ])('%s', (path, flagName) => {
    it('lists a maker once after repeated requests', async () => {
      await member.post(`${path}/${maker.id}`);
      await member.post(`${path}/${maker.id}`);

      expect((await member.get(path)).body.items).toMatchObject([
        { id: maker.id, [flagName]: true },
      ]);
    });

    it('removes a maker', async () => {
      await member.post(`${path}/${maker.id}`);
      await member.delete(`${path}/${maker.id}`);

      expect((await member.get(path)).body.items).toEqual([]);
    });

    it("refuses the caller's own id", async () => {
      expect((await member.post(`${path}/${member.id}`)).status).toBe(400);
    });

    it('answers an unknown maker with 404', async () => {
      expect((await member.post(`${path}/${randomUUID()}`)).status).toBe(404);
    });
  });

  it('ends a follow when the maker is blocked', async () => {
    await member.post(`/follows/${maker.id}`);
    await member.post(`/blocks/${maker.id}`);

    expect((await member.get('/follows')).body.items).toEqual([]);
  });

  it('hides the routes of a blocked maker from search', async () => {
    await saveRoute(maker, { visibility: 'public' });
    await member.post(`/blocks/${maker.id}`);

    expect((await member.get(`/routes?maker=${maker.id}`)).body.items).toEqual([]);
  });

  it('grants a follower no access to a shared route', async () => {
    const route = await saveRoute(maker, { visibility: 'shared' });
    await member.post(`/follows/${maker.id}`);

    expect((await member.get(`/routes/${route.id}`)).status).toBe(404);
  });
}
