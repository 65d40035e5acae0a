import { MAX_GUESSES_PER_CODE, sessionSchema } from '@fernmile/contracts';
import { expect, it } from 'vitest';

import { createEmailAddress, getIncorrectCode } from '../support/members';
import { saveRoute } from '../support/routeCalls';

export function defineAccountCases({ visitor, signIn, getSignInCode }) {
  async function requestCode(email = createEmailAddress()) {
    await visitor.post('/auth/code', { email });
    return { email, code: getSignInCode(email) };
  }

  const verifyCode = (guess) => visitor.post('/auth/verify', guess);

  it('answers a code request with 204', async () => {
    const reply = await visitor.post('/auth/code', { email: createEmailAddress() });

    expect(reply.status).toBe(204);
  });

  it('creates an account without a display name at the first sign-in', async () => {
    const guess = await requestCode();

    const { user } = sessionSchema.parse((await verifyCode(guess)).body);

    expect(user).toMatchObject({
      email: guess.email,
      displayName: '',
      units: 'km',
      isModerator: false,
    });
  });

  it('returns a token that identifies the account', async () => {
    const { token, user } = (await verifyCode(await requestCode())).body;

    const reply = await visitor.withHeaders({ authorization: `Bearer ${token}` }).get('/me');

    expect(reply.body).toEqual(user);
  });

  it('finds the same account for an address with capitals and surrounding spaces', async () => {
    const { user } = (await verifyCode(await requestCode())).body;
    const typedEmail = ` ${user.email.toUpperCase()}\n`;
    await requestCode(typedEmail);

    const reply = await verifyCode({ email: typedEmail, code: getSignInCode(user.email) });

    expect(reply.body.user.id).toBe(user.id);
  });

  it('accepts a code that is pasted with spaces', async () => {
    const { email, code } = await requestCode();

    const reply = await verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` });

    expect(reply.status).toBe(200);
  });

  it.each([
    ['two addresses', 'a@fernmile.example,b@fernmile.example'],
    ['a mail header', 'a@fernmile.example\r\nBcc: b@fernmile.example'],
    ['no domain', 'walker'],
    ['no top-level domain', 'walker@fernmile'],
  ])('refuses an address with %s', async (_description, email) => {
    expect((await visitor.post('/auth/code', { email })).body.code).toBe('invalid_request');
  });

  it('refuses an incorrect code', async () => {
    const { email, code } = await requestCode();

    const reply = await verifyCode({ email, code: getIncorrectCode(code) });

    expect(reply).toMatchObject({ status: 400, body: { code: 'incorrect_code' } });
  });

  it('accepts a code only once', async () => {
    const guess = await requestCode();
    await verifyCode(guess);

    expect((await verifyCode(guess)).body.code).toBe('expired_code');
  });

  it.each([
    [MAX_GUESSES_PER_CODE - 1, 200],
    [MAX_GUESSES_PER_CODE, 400],
  ])(
    'answers the correct code after %d incorrect guesses with %d',
    async (guessCount, expected) => {
      const { email, code } = await requestCode();
      for (let index = 0; index < guessCount; index++) {
        await verifyCode({ email, code: getIncorrectCode(code) });
      }

      expect((await verifyCode({ email, code })).status).toBe(expected);
    },
  );

  it('refuses an invalid token where a signed-out caller is allowed', async () => {
    const reply = await visitor.withHeaders({ authorization: 'Bearer unknown' }).get('/routes');

    expect(reply).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  it('ignores an invalid token during sign-in', async () => {
    const client = visitor.withHeaders({ authorization: 'Bearer unknown' });

    expect((await client.post('/auth/verify', await requestCode())).status).toBe(200);
  });

  it('revokes the token at sign-out', async () => {
    const member = await signIn();
    await member.post('/auth/logout');

    expect((await member.get('/me')).status).toBe(401);
  });

  it('stores the display name and units', async () => {
    const member = await signIn();
    await member.patch('/me', { displayName: ' Hill walker ', units: 'mi' });

    expect((await member.get('/me')).body).toMatchObject({
      displayName: 'Hill walker',
      units: 'mi',
    });
  });

  it('does not let a member become a moderator', async () => {
    const member = await signIn();

    expect((await member.patch('/me', { isModerator: true })).body.isModerator).toBe(false);
  });

  it('revokes the token of a deleted account', async () => {
    const member = await signIn();
    await member.delete('/me');

    expect((await member.get('/me')).status).toBe(401);
  });

  it('deletes the routes of a deleted account', async () => {
    const owner = await signIn();
    const route = await saveRoute(owner, { visibility: 'public' });
    await owner.delete('/me');

    expect((await visitor.get(`/routes/${route.id}`)).status).toBe(404);
  });
}
