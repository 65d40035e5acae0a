import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { AppIconButton, ScreenHeader, TabStrip } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/hooks';
import type { LibraryTabParams, MainTabScreenProps } from '../../../shared/navigator';
import { DownloadsScreen, useDownloadUsage } from '../../downloads';
import { LibrarySignInPrompt } from '../components/LibrarySignInPrompt';
import { BookmarksScreen } from './BookmarksScreen';
import { MyRoutesScreen } from './MyRoutesScreen';

const Tab = createBottomTabNavigator<LibraryTabParams>();

const TABS = [
  { name: 'Bookmarks', label: 'Bookmarks', icon: 'bookmark-outline' },
  { name: 'Downloads', label: 'Downloads', icon: 'download-outline' },
  { name: 'MyRoutes', label: 'My Routes', icon: 'map-marker-path' },
] as const;

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabStrip
      tabs={TABS}
      selectedName={TABS[state.index].name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function LibraryScreen({ navigation }: MainTabScreenProps<'Library'>): ReactNode {
  const isSignedIn = useCurrentUser() !== null;
  // Downloads stay reachable after a token has expired, which can happen far from any network.
  const hasDownloads = useDownloadUsage().routeCount > 0;
  return (
    <>
      <ScreenHeader title="Library" variant="tab">
        <AppIconButton
          icon="file-import-outline"
          color="onHeader"
          accessibilityLabel="Import a route file"
          onPress={() => navigation.navigate('ImportRoute')}
        />
      </ScreenHeader>
      <Tab.Navigator
        tabBar={renderTabBar}
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tab.Screen
          name="Bookmarks"
          component={isSignedIn ? BookmarksScreen : LibrarySignInPrompt}
        />
        <Tab.Screen
          name="Downloads"
          component={isSignedIn || hasDownloads ? DownloadsScreen : LibrarySignInPrompt}
        />
        <Tab.Screen name="MyRoutes" component={isSignedIn ? MyRoutesScreen : LibrarySignInPrompt} />
      </Tab.Navigator>
    </>
  );
}
