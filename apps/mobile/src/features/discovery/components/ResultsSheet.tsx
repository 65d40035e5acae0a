import BottomSheet, {
  type BottomSheetBackgroundProps,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { formatCount } from '../../../shared/format';
import { useIsOffline } from '../../../shared/hooks';
import { useRouteCount, useRouteList } from '../hooks/useDiscoveryQueries';
import { useDiscoverViewport, useRouteFilters, useRouteSort } from '../hooks/useDiscoveryState';
import { toFilterQuery } from '../services/routeFilters';
import { SHEET_HANDLE_HEIGHT, SHEET_STOPS } from '../services/screenLayout';
import { EmptyViewPrompt, UncoveredViewNotice } from './CoveragePrompts';
import { OfflineRouteList } from './OfflineRouteList';
import { ResultsHeader } from './ResultsHeader';
import { RouteResultList } from './RouteResultList';

function SheetResults(): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const viewport = useDiscoverViewport();
  const filters = useRouteFilters();
  const sort = useRouteSort();
  const filter = viewport && { ...toFilterQuery(filters), bbox: viewport.bbox };
  const listQuery = filter && { ...filter, sort };
  // Both keep running while offline, since a reply is what ends that state.
  const routes = useRouteList(listQuery);
  const routeCount = useRouteCount(filter);
  const listProps = {
    renderScrollComponent: useBottomSheetScrollableCreator(),
    // Pulling down lowers the sheet.
    onRefresh: undefined,
    contentContainerStyle: styles.list,
  };

  if (isOffline) {
    return (
      <>
        <ResultsHeader title="Offline: downloaded routes" />
        <OfflineRouteList listProps={listProps} />
      </>
    );
  }
  const hasRoutes = Boolean(routes.data?.length);
  return (
    <>
      <ResultsHeader
        title={routeCount === undefined ? 'Routes' : `${formatCount(routeCount, 'route')} in view`}
        isUpdating={routes.isPlaceholderData}
        isSortable={hasRoutes}
      />
      <RouteResultList
        query={routes}
        searchKey={JSON.stringify(listQuery)}
        header={hasRoutes ? <UncoveredViewNotice /> : undefined}
        emptyState={<EmptyViewPrompt />}
        listProps={listProps}
      />
    </>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

interface ResultsSheetProps {
  /** One of `SHEET_STOPS`. The sheet moves there when it changes. */
  index: number;
  /** At each of `SHEET_STOPS`. */
  heights: number[];
  /** The sheet keeps its stop and its scroll position while it is hidden. */
  isHidden: boolean;
  animatedIndex: SharedValue<number>;
  onChange: (stopIndex: number) => void;
}

export function ResultsSheet({ heights, isHidden, ...sheetProps }: ResultsSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden={isHidden}
      style={[StyleSheet.absoluteFill, styles.layer, isHidden && styles.hiddenLayer]}
    >
      <BottomSheet
        snapPoints={heights}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        // Otherwise iOS reads the whole sheet as one element.
        accessible={false}
        // Screen readers announce the default components as sliders, which have no actions.
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        {...sheetProps}
      >
        {/* Without a height limit the list mounts every row. */}
        <View style={[styles.content, { maxHeight: heights[SHEET_STOPS.full] }]}>
          <SheetResults />
        </View>
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  layer: { pointerEvents: 'box-none' },
  hiddenLayer: { transform: [{ translateY: '100%' }] },
  background: {
    pointerEvents: 'none',
    borderRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
  handle: { height: SHEET_HANDLE_HEIGHT, paddingTop: spacing.sm, alignItems: 'center' },
  handleIndicator: { width: 40, height: 4, borderRadius: 2, backgroundColor: palette.outline },
  content: { flex: 1 },
  list: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
}));
