import type { Session } from '@fernmile/contracts';
import { createStore, type StoreApi } from 'zustand';

const EXPIRED_SESSION_REASON = 'Sign in again to continue';

interface SessionState {
  session: Session | null;
  /** Tells the user what signing in is for. Set while the Sign-in screen is requested. */
  signInReason: string | null;
  /** Lags behind `signInReason` while guidance is running. */
  isSignInScreenShown: boolean;
  /** Resolves to the session, at once for a member, or to `null` when the user declines. */
  requestSignIn: (reason: string) => Promise<Session | null>;
  /** Resolves when the Sign-in screen closes. */
  waitForSignInScreen: () => Promise<void>;
  /** Resumes every action that waits for the Sign-in screen. */
  completeSignInRequest: () => void;
  /**
   * Replaces a session that the server rejected. Resolves to `null` unless the same member signs
   * in, because one member's request must not be repeated for another.
   */
  renewSession: (rejectedSession: Session | null) => Promise<Session | null>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  const pendingCallbacks: (() => void)[] = [];

  return createStore<SessionState>((set, get) => ({
    session: null,
    signInReason: null,
    isSignInScreenShown: false,

    requestSignIn: async (reason) => {
      if (!get().session) {
        set({ signInReason: get().signInReason ?? reason });
        await get().waitForSignInScreen();
      }
      return get().session;
    },

    waitForSignInScreen: () => new Promise((resolve) => pendingCallbacks.push(resolve)),

    completeSignInRequest: () => {
      set({ signInReason: null, isSignInScreenShown: false });
      for (const resumeAction of pendingCallbacks.splice(0)) resumeAction();
    },

    renewSession: async (rejectedSession) => {
      const hasSignedOut = rejectedSession && !get().session && get().signInReason === null;
      if (hasSignedOut) return null;
      if (get().session?.token === rejectedSession?.token) set({ session: null });
      const session = await get().requestSignIn(EXPIRED_SESSION_REASON);
      return !rejectedSession || session?.user.id === rejectedSession.user.id ? session : null;
    },
  }));
}
