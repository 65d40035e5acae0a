import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsGuiding } from '../features/guidance';
import { useAppContext } from '../shared/appContext';
import { useRootNavigation } from '../shared/navigator';

/** Shows the Sign-in screen when it is requested. During guidance, the request waits. */
export function SignInRequestListener(): null {
  const reason = useStore(useAppContext().sessionStore, (state) => state.signInReason);
  const isGuiding = useIsGuiding();
  const navigation = useRootNavigation();

  useEffect(() => {
    if (reason !== null && !isGuiding) navigation.navigate('SignIn', { reason });
  }, [reason, isGuiding, navigation]);

  return null;
}
