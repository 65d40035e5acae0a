import { createConnectivityStore } from '../store/connectivityStore';
import { createSessionStore } from '../store/sessionStore';
import { createApiClient } from './apiClient';
import { ApiError } from './ApiError';

/** A client whose token has expired, and whose user closes the Sign-in screen. */
function createDecliningClient(answerSignedOutRequest) {
  const sessionStore = createSessionStore();
  sessionStore.setState({ session: { token: 'expired', user: { id: 'member' } } });
  sessionStore.subscribe(({ signInReason, completeSignInRequest }) => {
    if (signInReason !== null) void Promise.resolve().then(completeSignInRequest);
  });
  async function sendRequest({ token }) {
    if (token) throw new ApiError('unauthorized', 'The bearer token has expired');
    return answerSignedOutRequest();
  }
  return createApiClient(sendRequest, sessionStore, createConnectivityStore());
}

describe('after a 401 and a declined sign-in', () => {
  it('repeats a read without the token', async () => {
    const client = createDecliningClient(() => ({ items: [] }));

    await expect(client.sendRequest('GET', '/routes')).resolves.toEqual({ items: [] });
  });

  it('reports the 401 in place of the 404 for a private route', async () => {
    const client = createDecliningClient(() => Promise.reject(new ApiError('not_found', 'Hidden')));

    await expect(client.sendRequest('GET', '/routes/1')).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });

  it('does not repeat a write', async () => {
    const client = createDecliningClient(() => undefined);

    await expect(client.sendRequest('PUT', '/bookmarks/1')).rejects.toMatchObject({
      code: 'unauthorized',
    });
  });
});
