import { toLatLon } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton, TabStrip } from '../../../shared/components';
import { createThemedStyles, spacing } from '../../../shared/design';
import type { RootScreenProps } from '../../../shared/navigator';
import { OfflineRouteList } from '../components/OfflineRouteList';
import { PlaceResults } from '../components/PlaceResults';
import type { ResultListOptions } from '../components/RouteResultList';
import { RouteSearchResults } from '../components/RouteSearchResults';
import { SearchField } from '../components/SearchField';
import { KEYBOARD_SCROLL_PROPS } from '../components/SearchRows';
import { useDiscoverViewport } from '../hooks/useDiscoveryState';
import { useDiscoveryService } from '../services/discoveryService';

const TABS = [
  { name: 'places', label: 'Places', icon: 'map-marker-outline' },
  { name: 'routes', label: 'Routes', icon: 'routes' },
] as const;

const PLACEHOLDERS = { places: 'Town, region or address', routes: 'Keyword or maker' };

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { showPlace, rememberKeywords } = useDiscoveryService();
  const viewport = useDiscoverViewport();
  const [tabName, setTabName] = useState<'places' | 'routes'>('places');
  const [searchText, setSearchText] = useState('');

  const rememberSearch = (): void => rememberKeywords(searchText.trim());
  const listOptions: ResultListOptions = {
    listProps: KEYBOARD_SCROLL_PROPS,
    bottomInset: insets.bottom,
    onOpenRoute: rememberSearch,
  };
  const offlineState = <OfflineRouteList searchText={searchText.trim()} {...listOptions} />;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <AppIconButton
          icon="arrow-left"
          accessibilityLabel="Back"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.field}>
          <SearchField
            value={searchText}
            placeholder={PLACEHOLDERS[tabName]}
            accessibilityLabel="Search"
            onChangeText={setSearchText}
            onSubmit={tabName === 'routes' ? rememberSearch : undefined}
          />
        </View>
      </View>
      <TabStrip tabs={TABS} selectedName={tabName} onSelect={setTabName} />
      {tabName === 'places' ? (
        <PlaceResults
          searchText={searchText}
          origin={viewport && toLatLon(viewport.center)}
          offlineState={offlineState}
          emptyStateAction={{
            label: 'Search routes',
            variant: 'outlined',
            onPress: () => setTabName('routes'),
          }}
          onSelect={(place) => {
            showPlace(place);
            navigation.goBack();
          }}
        />
      ) : (
        <RouteSearchResults
          searchText={searchText}
          listOptions={listOptions}
          offlineState={offlineState}
          onSelectRecent={setSearchText}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.gutter,
  },
  field: { flex: 1 },
}));
