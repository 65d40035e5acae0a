import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMemberAction } from '../features/account';
import { DiscoverScreen } from '../features/discovery';
import { LibraryScreen } from '../features/library';
import { PlannerScreen } from '../features/planner';
import { SettingsScreen } from '../features/settings';
import { Icon } from '../shared/components';
import { type IconName, sizes, typography, usePalette } from '../shared/design';
import { useCurrentUser } from '../shared/hooks';
import type { MainTabParams } from '../shared/navigator';

const Tab = createBottomTabNavigator<MainTabParams>();

function buildTabOptions(
  label: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarButtonTestID: `tab-${label}`,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={24}
        color={focused ? 'action' : 'textMuted'}
      />
    ),
  };
}

export function MainTabNavigator(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isSignedIn = useCurrentUser() !== null;
  const runAsMember = useMemberAction();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.action,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.caption,
        tabBarStyle: { height: sizes.tabBar + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={buildTabOptions('Discover', 'map-outline', 'map')}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={buildTabOptions('Library', 'bookmark-multiple-outline', 'bookmark-multiple')}
      />
      <Tab.Screen
        name="Plan"
        component={PlannerScreen}
        options={buildTabOptions('Plan', 'map-marker-path', 'map-marker-path')}
        listeners={({ navigation }) => ({
          tabPress: (event) => {
            if (isSignedIn) return;
            event.preventDefault();
            runAsMember('Sign in to plan routes', () => navigation.navigate('Plan'));
          },
        })}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions('Settings', 'cog-outline', 'cog')}
      />
    </Tab.Navigator>
  );
}
