import type { ConnectivityStore } from '../store/connectivityStore';
import type { SessionStore } from '../store/sessionStore';
import { hasErrorCode } from './ApiError';
import type { HttpMethod, HttpRequest, HttpTransport, RequestOptions } from './httpTransport';

export interface ApiClient {
  /**
   * Rejects with an `ApiError`. After a 401, waits for the member to sign in again and retries. If
   * they decline, a read is repeated without the token.
   */
  sendRequest<Reply = void>(
    method: HttpMethod,
    path: string,
    options?: RequestOptions,
  ): Promise<Reply>;
}

export function createApiClient(
  transport: HttpTransport,
  sessionStore: SessionStore,
  connectivityStore: ConnectivityStore,
): ApiClient {
  async function sendOnce<Reply>(request: HttpRequest): Promise<Reply> {
    try {
      const reply = await transport(request);
      connectivityStore.setState({ isOffline: false });
      return reply as Reply;
    } catch (error) {
      if (!hasErrorCode(error, 'canceled')) {
        connectivityStore.setState({ isOffline: hasErrorCode(error, 'unreachable') });
      }
      throw error;
    }
  }

  return {
    async sendRequest<Reply>(
      method: HttpMethod,
      path: string,
      options?: RequestOptions,
    ): Promise<Reply> {
      const { session, renewSession } = sessionStore.getState();
      const request = { ...options, method, path, token: session?.token };
      try {
        return await sendOnce(request);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) throw error;
        const renewedSession = await renewSession(session);
        if (renewedSession) return sendOnce({ ...request, token: renewedSession.token });
        if (method !== 'GET' || !session) throw error;
        // Public data needs no token. A failure stays a 401, because without the token a 404 does
        // not prove that a private route was deleted.
        return sendOnce<Reply>({ ...request, token: undefined }).catch(() => Promise.reject(error));
      }
    },
  };
}
