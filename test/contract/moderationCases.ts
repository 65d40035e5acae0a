import { beforeEach, expect, it } from 'vitest';

import { saveRoute } from '../support/routeCalls';

export function defineModerationCases({ visitor, signIn }) {
  let owner;
  let moderator;
  let routeUrl;
  beforeEach(async () => {
    [owner, moderator] = await Promise.all([signIn(), signIn({ isModerator: true })]);
    routeUrl = `/routes/${(await saveRoute(owner, { visibility: 'public' })).id}`;
  });

  const moderateRoute = (changes) => moderator.patch(`${routeUrl}/moderation`, changes);

  it('verifies a route', async () => {
    await moderateRoute({ verified: true });

    expect((await visitor.get(routeUrl)).body.verified).toBe(true);
  });

  it('tells the owner that the route is unpublished', async () => {
    await moderateRoute({ isUnpublished: true });

    expect((await owner.get(routeUrl)).body.isUnpublished).toBe(true);
  });

  it('does not let the owner publish the route again', async () => {
    await moderateRoute({ isUnpublished: true });
    await owner.put(routeUrl, { visibility: 'public', isUnpublished: false });

    expect((await visitor.get(routeUrl)).status).toBe(404);
  });

  it('lets a moderator publish the route again', async () => {
    await moderateRoute({ isUnpublished: true });
    await moderateRoute({ isUnpublished: false });

    expect((await visitor.get(routeUrl)).status).toBe(200);
  });
}
