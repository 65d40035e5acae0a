import { useCallback } from 'react';

import { useAppContext } from '../../../shared/appContext';

/**
 * Returns a function that runs `action` for a member. A signed-out user first goes to the Sign-in
 * screen, which shows `reason`; `action` runs on their return, unless they declined.
 */
export function useMemberAction(): (reason: string, action: () => void) => void {
  const { sessionStore } = useAppContext();
  return useCallback(
    (reason, action) => {
      void sessionStore
        .getState()
        .requestSignIn(reason)
        .then((session) => {
          if (session) action();
        });
    },
    [sessionStore],
  );
}
