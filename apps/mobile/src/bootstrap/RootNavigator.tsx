import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DisplayNameScreen, SignInScreen } from '../features/account';
import { FiltersScreen, SearchScreen } from '../features/discovery';
import { NavigationScreen, TripSummaryScreen } from '../features/guidance';
import { MakerListScreen, MakerProfileScreen } from '../features/makers';
import { RoundTripScreen } from '../features/planner';
import {
  DirectionsScreen,
  ReportRouteScreen,
  RouteDetailScreen,
  RouteMapScreen,
} from '../features/route-detail';
import { RouteEditorScreen } from '../features/route-editor';
import { ImportRouteScreen } from '../features/route-files';
import { AboutScreen } from '../features/settings';
import { SharedRouteScreen, ShareScreen } from '../features/sharing';
import type { RootStackParams } from '../shared/navigator';
import { MainTabNavigator } from './MainTabNavigator';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation: 'portrait_up' }}
      screenLayout={ScreenErrorBoundary}
    >
      <Stack.Screen name="Tabs" component={MainTabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} />
      <Stack.Screen name="Directions" component={DirectionsScreen} />
      <Stack.Screen name="SharedRoute" component={SharedRouteScreen} />
      <Stack.Screen
        name="Navigation"
        component={NavigationScreen}
        options={{ orientation: 'default', gestureEnabled: false }}
      />
      <Stack.Screen name="TripSummary" component={TripSummaryScreen} />
      <Stack.Screen name="RoundTrip" component={RoundTripScreen} />
      <Stack.Screen name="MakerProfile" component={MakerProfileScreen} />
      <Stack.Screen name="MakerList" component={MakerListScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {/* These only look like modals: a native modal on iOS would cover Paper's dialogs. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="Filters" component={FiltersScreen} />
        <Stack.Screen name="ImportRoute" component={ImportRouteScreen} />
        <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="ReportRoute" component={ReportRouteScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
