import { beforeEach, expect, it } from 'vitest';

import { createShareToken } from '../support/members';
import { saveRoute, shareRoute } from '../support/routeCalls';

export function defineSharingCases({ visitor, signIn }) {
  let owner;
  let route;
  let token;
  beforeEach(async () => {
    owner = await signIn();
    route = await saveRoute(owner);
    token = await shareRoute(owner, route.id);
  });

  const revokeLink = () => owner.delete(`/routes/${route.id}/share`);
  const setVisibility = (visibility) => owner.put(`/routes/${route.id}`, { visibility });

  it('shows the route, now shared, to a signed-out holder of the link', async () => {
    const reply = await visitor.get(`/shared/${token}`);

    expect(reply.body).toEqual({ ...route, visibility: 'shared' });
  });

  it('returns the active link to the owner', async () => {
    const reply = await owner.get(`/routes/${route.id}/share`);

    expect(reply.body.link).toEqual({ token, url: `https://fernmile.example/s/${token}` });
  });

  it('keeps the active link when another token is offered', async () => {
    expect(await shareRoute(owner, route.id)).toBe(token);
  });

  it('answers revoked, unknown and malformed tokens alike', async () => {
    await revokeLink();

    const { status, body } = await visitor.get(`/shared/${token}`);

    expect(status).toBe(404);
    expect(await visitor.get(`/shared/${createShareToken()}`)).toMatchObject({ status, body });
    expect(await visitor.get('/shared/short')).toMatchObject({ status, body });
  });

  it.each([
    ['shared', 'private'],
    ['public', 'public'],
  ])('leaves a %s route %s when its link is revoked', async (visibility, expected) => {
    await setVisibility(visibility);
    await revokeLink();

    expect((await owner.get(`/routes/${route.id}`)).body.visibility).toBe(expected);
  });

  it('ends the link permanently when the owner chooses private', async () => {
    await setVisibility('private');
    await setVisibility('shared');

    expect((await visitor.get(`/shared/${token}`)).status).toBe(404);
  });

  it.each([
    ['is active on another route', () => {}],
    ['was revoked', revokeLink],
    ['belonged to a deleted account', () => owner.delete('/me')],
  ])('refuses a token that %s', async (_description, endLink) => {
    await endLink();
    const member = await signIn();
    const { id } = await saveRoute(member);

    expect((await member.post(`/routes/${id}/share`, { token })).status).toBe(409);
  });

  it('refuses a token of the wrong form', async () => {
    expect((await owner.post(`/routes/${route.id}/share`, { token: 'short' })).status).toBe(400);
  });

  it("grants no access to the owner's other shared routes", async () => {
    const otherRoute = await saveRoute(owner);
    await shareRoute(owner, otherRoute.id);

    expect((await visitor.get(`/routes/${otherRoute.id}?shareToken=${token}`)).status).toBe(404);
  });
}
