import { type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { AppButton, ScreenFooter, ScreenHeader } from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import { useRouteData } from '../../routes';
import { FloatingBackButton } from '../components/FloatingBackButton';
import { RouteSections } from '../components/RouteSections';
import { RouteStatus } from '../components/RouteStatus';

/** Past this scroll offset the map is nearly gone, and a header takes over from its back button. */
const HEADER_SCROLL_OFFSET = 190;

export function RouteDetailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteDetail'>): ReactNode {
  const { route, query } = useRouteData(params);
  const pullToRefresh = usePullToRefresh();
  const [showsHeader, setShowsHeader] = useState(false);
  if (!route) return <RouteStatus query={query} />;
  return (
    <>
      <ScrollView
        testID="route-detail"
        refreshControl={<RefreshControl {...pullToRefresh} />}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setShowsHeader(event.nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)
        }
      >
        <RouteSections route={route} shareToken={params.shareToken} />
      </ScrollView>
      {showsHeader ? (
        <View style={styles.header}>
          <ScreenHeader title={route.title} variant="back" />
        </View>
      ) : (
        <FloatingBackButton />
      )}
      <ScreenFooter>
        <AppButton
          label="Navigate"
          icon="navigation-variant"
          isLarge
          onPress={() => navigation.navigate('Navigation', params)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ header: { position: 'absolute', top: 0, right: 0, left: 0 } });
