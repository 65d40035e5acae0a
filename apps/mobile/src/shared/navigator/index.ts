import type { Activity, Preference, RouteDraft, RouteSection } from '@fernmile/contracts';
import type { LatLon } from '@fernmile/geometry';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type CompositeScreenProps,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Identifies a route together with the link, if any, that grants access to it. */
export interface RouteReference {
  routeId: string;
  shareToken?: string;
}

/** A line that is not saved yet. */
export interface EditorDraft {
  source: 'planned' | 'imported';
  activity: Activity;
  preference: Preference;
  details: RouteDraft;
  title?: string;
  /** Breaks in an imported file, which are joined by straight lines. */
  gaps?: RouteSection[];
}

export type LibraryTabParams = {
  Bookmarks: undefined;
  Downloads: undefined;
  MyRoutes: undefined;
};

export type MainTabParams = {
  Discover: undefined;
  Library: NavigatorScreenParams<LibraryTabParams> | undefined;
  /** `routeId` opens that own route's line for editing. */
  Plan: { routeId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<MainTabParams> | undefined;
  Search: undefined;
  /** Opened from Search, the live count is that of the search instead of the map view. */
  Filters: { q?: string; maker?: string } | undefined;
  RouteDetail: RouteReference;
  RouteMap: RouteReference & { poiId?: string };
  Directions: RouteReference;
  SharedRoute: { shareToken: string };
  /** `isResumed` continues the saved trip, on its saved copy of the route. */
  Navigation: RouteReference & { isReversed?: boolean; isResumed?: boolean };
  TripSummary: RouteReference;
  RoundTrip: { start?: LatLon; activity?: Activity } | undefined;
  /** `fileUrl` comes from "Open with". */
  ImportRoute: { fileUrl?: string } | undefined;
  /** A draft alone creates a route; with `routeId`, it replaces that route's line. */
  RouteEditor:
    { routeId: string; draft?: EditorDraft } | { routeId?: undefined; draft: EditorDraft };
  Share: { routeId: string };
  ReportRoute: RouteReference;
  MakerProfile: { makerId: string };
  MakerList: { relation: 'follows' | 'blocks' };
  /** Opened only through the session store's `requestSignIn`. */
  SignIn: { reason: string };
  DisplayName: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type MainTabScreenProps<Name extends keyof MainTabParams> = CompositeScreenProps<
  BottomTabScreenProps<MainTabParams, Name>,
  RootScreenProps<'Tabs'>
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}
