import type { Session, Units, UpdateUserRequest, User } from '@fernmile/contracts';

import type { AppContext, FeatureService } from '../../../shared/appContext';
import { createServiceContext } from '../../../shared/hooks';
import { createSessionStorage } from './sessionStorage';

export interface AccountService extends FeatureService {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<User>;
  changeDisplayName(displayName: string): Promise<void>;
  /** Applies at once. The account receives it now or, if offline, at the next sync. */
  changeUnits(units: Units): void;
  /** Works offline too. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export const [AccountServiceContext, useAccountService] =
  createServiceContext<AccountService>('AccountServiceContext');

export function createAccountService(
  { dependencies, apiClient, sessionStore, preferencesStore }: AppContext,
  clearAccountData: NonNullable<FeatureService['clearAccountData']>,
): AccountService {
  const storage = createSessionStorage(dependencies);
  let isSessionRestored = false;

  async function restoreSession(): Promise<void> {
    const [result] = await Promise.allSettled([storage.readSession()]);
    if (result.status === 'rejected') return;
    sessionStore.setState({ session: sessionStore.getState().session ?? result.value });
    isSessionRestored = true;
  }

  function acceptUser(user: User): void {
    const { session } = sessionStore.getState();
    if (session?.user.id !== user.id) return;
    sessionStore.setState({ session: { ...session, user } });
    storage.writeUser(user);
  }

  async function updateUser(changes: UpdateUserRequest): Promise<void> {
    acceptUser(await apiClient.sendRequest<User>('PATCH', '/me', { body: changes }));
  }

  /** Sends units that were changed on this phone, and otherwise takes the account's. */
  async function syncUser(): Promise<void> {
    const knownUser = sessionStore.getState().session?.user;
    if (!knownUser) return;
    const { units } = preferencesStore.getState();
    if (units !== knownUser.units) return updateUser({ units });
    const user = await apiClient.sendRequest<User>('GET', '/me');
    acceptUser(user);
    if (user.units !== knownUser.units) preferencesStore.setState({ units: user.units });
  }

  async function endSession(cause: 'signed_out' | 'deleted'): Promise<void> {
    sessionStore.setState({ session: null });
    await clearAccountData(cause);
    await storage.deleteSession();
  }

  // Once the user has been asked to sign in, the rejected token must not ask again at each launch.
  sessionStore.subscribe((state, previousState) => {
    if (previousState.session && !state.session)
      void Promise.allSettled([dependencies.tokenStore.deleteToken()]);
  });

  return {
    restoreState: restoreSession,

    async syncState() {
      if (!isSessionRestored) await restoreSession();
      await syncUser();
    },

    requestCode: (email) => apiClient.sendRequest('POST', '/auth/code', { body: { email } }),

    async verifyCode(email, code) {
      const session = await apiClient.sendRequest<Session>('POST', '/auth/verify', {
        body: { email, code },
      });
      const previousUser = storage.getStoredUser();
      if (previousUser && previousUser.id !== session.user.id) await clearAccountData('signed_out');
      await storage.writeSession(session);
      const isReturningMember = session.user.displayName !== '';
      if (isReturningMember) preferencesStore.setState({ units: session.user.units });
      sessionStore.setState({ session });
      return session.user;
    },

    changeDisplayName: (displayName) => updateUser({ displayName }),

    changeUnits(units) {
      preferencesStore.setState({ units });
      if (sessionStore.getState().session) void Promise.allSettled([updateUser({ units })]);
    },

    async signOut() {
      void Promise.allSettled([apiClient.sendRequest('POST', '/auth/logout')]);
      await endSession('signed_out');
    },

    async deleteAccount() {
      await apiClient.sendRequest('DELETE', '/me');
      await endSession('deleted');
    },
  };
}
