import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '../shared/appContext';
import { useRootNavigation } from '../shared/navigator';

const FILE_URL_PATTERN = /^(file|content):/i;
/** Matches `https://HOST/s/TOKEN` and `fernmile://s/TOKEN`. */
const SHARE_URL_PATTERN = /\/s\/([\w-]+)/;
/** The link with which a moderator opens a reported public route. */
const ROUTE_URL_PATTERN = /^fernmile:\/\/routes\/([\w-]+)/;

/** Opens links and "Open with" files above the current screen, on cold and warm start. */
export function IncomingLinkListener(): null {
  const { dependencies, sessionStore } = useAppContext();
  const { linkSource } = dependencies;
  const navigation = useRootNavigation();

  useEffect(() => {
    async function openUrl(url: string): Promise<void> {
      // A screen above Sign-in could not show dialogs or request Sign-in itself.
      const { isSignInScreenShown, waitForSignInScreen } = sessionStore.getState();
      if (isSignInScreenShown) await waitForSignInScreen();

      const shareToken = SHARE_URL_PATTERN.exec(url)?.[1];
      const routeId = ROUTE_URL_PATTERN.exec(url)?.[1];
      if (FILE_URL_PATTERN.test(url)) navigation.navigate('ImportRoute', { fileUrl: url });
      else if (shareToken) navigation.navigate('SharedRoute', { shareToken });
      else if (routeId) navigation.dispatch(StackActions.push('RouteDetail', { routeId }));
    }

    const initialUrl = linkSource.getInitialUrl();
    if (initialUrl !== null) void openUrl(initialUrl);
    return linkSource.subscribe((url) => void openUrl(url));
  }, [linkSource, navigation, sessionStore]);

  return null;
}
