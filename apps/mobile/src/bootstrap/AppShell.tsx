import { NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ResumeGuidancePrompt } from '../features/guidance';
import { ToastHost } from '../shared/components';
import { useIsDarkScheme } from '../shared/design';
import { createNavigatorTheme, createPaperTheme } from '../shared/design/libraryThemes';
import { IncomingLinkListener } from './IncomingLinkListener';
import { RootNavigator } from './RootNavigator';
import { SignInRequestListener } from './SignInRequestListener';

/** Paper is inside the navigation container, so that dialogs in its portal can navigate. */
export function AppShell(): ReactNode {
  const isDark = useIsDarkScheme();
  const paperTheme = useMemo(() => createPaperTheme(isDark), [isDark]);
  const navigatorTheme = useMemo(() => createNavigatorTheme(isDark), [isDark]);
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <NavigationContainer theme={navigatorTheme} onReady={() => setIsNavigatorReady(true)}>
          <PaperProvider theme={paperTheme}>
            <RootNavigator />
            <ToastHost />
            {isNavigatorReady && (
              <>
                <IncomingLinkListener />
                <SignInRequestListener />
                <ResumeGuidancePrompt />
              </>
            )}
          </PaperProvider>
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
