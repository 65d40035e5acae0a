import { beforeEach, expect, it } from 'vitest';

export function defineRatingCases({ visitor, signIn, addRoute }) {
  let route;
  beforeEach(async () => {
    route = await addRoute();
  });

  /** Returns the new member who gave the rating. */
  async function addRating(stars) {
    const member = await signIn();
    await member.put(`/routes/${route.id}/rating`, { stars });
    return member;
  }

  const getRoute = async (client = visitor) => (await client.get(`/routes/${route.id}`)).body;

  it('hides the score below three ratings', async () => {
    await Promise.all([5, 4].map(addRating));

    expect(await getRoute()).toMatchObject({ scoreAvg: null, scoreCount: 2 });
  });

  it('shows the mean from three ratings', async () => {
    await Promise.all([5, 4, 3].map(addRating));

    expect(await getRoute()).toMatchObject({ scoreAvg: 4, scoreCount: 3 });
  });

  it("counts only a member's latest rating", async () => {
    const [member] = await Promise.all([4, 4, 4].map(addRating));

    const reply = await member.put(`/routes/${route.id}/rating`, { stars: 1 });

    expect(reply.body).toEqual({ scoreAvg: 3, scoreCount: 3 });
  });

  it('removes the rating of a deleted account from the score', async () => {
    const [member] = await Promise.all([1, 5, 5, 5].map(addRating));
    await member.delete('/me');

    expect(await getRoute()).toMatchObject({ scoreAvg: 5, scoreCount: 3 });
  });

  it("returns the caller's own stars with the route", async () => {
    const [member] = await Promise.all([2, 5].map(addRating));

    expect((await getRoute(member)).viewerStars).toBe(2);
  });

  it("keeps the route's version, so that downloads do not become stale", async () => {
    await addRating(5);

    expect((await getRoute()).updatedAt).toBe(route.updatedAt);
  });

  it.each([0, 6, 4.5, '4'])('refuses %j stars', async (stars) => {
    const member = await signIn();

    expect((await member.put(`/routes/${route.id}/rating`, { stars })).status).toBe(400);
  });
}
