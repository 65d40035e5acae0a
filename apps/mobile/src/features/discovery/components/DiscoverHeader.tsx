import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppIconButton, AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { useRootNavigation } from '../../../shared/navigator';
import { useRouteFilters } from '../hooks/useDiscoveryState';
import { useDiscoveryService } from '../services/discoveryService';
import { CHIP_BAR_HEIGHT, SEARCH_FIELD_HEIGHT, SHEET_STOPS } from '../services/screenLayout';
import { ActivityChips } from './ActivityChips';
import { FiltersButton } from './FiltersButton';

const MAX_FONT_SCALE = 1.3;

function SearchButton(): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { mapStore } = useDiscoveryService();
  const place = useStore(mapStore, (state) => state.searchedPlace);
  return (
    <View style={[styles.control, styles.searchField]}>
      <Touchable
        aria-label="Search places and routes"
        accessibilityHint={place?.name}
        onPress={() => navigation.navigate('Search')}
        style={styles.searchButton}
      >
        <Icon name="magnify" color={place ? 'action' : 'textMuted'} />
        <AppText
          variant="bodyLarge"
          color={place ? 'text' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.searchText}
        >
          {place?.name ?? 'Search places or routes'}
        </AppText>
      </Touchable>
      {place && (
        <AppIconButton
          icon="close"
          color="textMuted"
          accessibilityLabel="Clear place"
          onPress={() => mapStore.setState({ searchedPlace: null })}
        />
      )}
    </View>
  );
}

interface DiscoverHeaderProps {
  animatedSheetIndex: SharedValue<number>;
  isListOpen: boolean;
  onToggleList: () => void;
}

export function DiscoverHeader({
  animatedSheetIndex,
  isListOpen,
  onToggleList,
}: DiscoverHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const { searchStore } = useDiscoveryService();
  const filters = useRouteFilters();
  // With the sheet fully open, the header and the sheet read as one list screen.
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      animatedSheetIndex.value,
      [SHEET_STOPS.full - 0.2, SHEET_STOPS.full],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <View style={styles.row}>
        <SearchButton />
        <Touchable
          aria-label={isListOpen ? 'Show map' : 'Show list'}
          onPress={() => onToggleList()}
          style={[styles.control, styles.listSwitch]}
        >
          <Icon
            name={isListOpen ? 'map-outline' : 'format-list-bulleted'}
            size={20}
            color="action"
          />
          <AppText variant="label" color="action" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {isListOpen ? 'Map' : 'List'}
          </AppText>
        </Touchable>
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <FiltersButton onPress={() => navigation.navigate('Filters')} />
        <ActivityChips
          isFloating
          selectedActivities={filters.activities}
          onChange={(activities) => searchStore.setState({ filters: { ...filters, activities } })}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  // Reaches behind the sheet's rounded corners.
  backdrop: { bottom: -radii.sheet, backgroundColor: palette.surface, pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    height: SEARCH_FIELD_HEIGHT,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
    ...shadows.control,
  },
  searchField: { flex: 1 },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  searchText: { flex: 1 },
  listSwitch: { minWidth: 80, justifyContent: 'center', gap: 6, paddingHorizontal: spacing.sm },
  chips: {
    alignItems: 'center',
    gap: spacing.sm,
    height: CHIP_BAR_HEIGHT,
    paddingHorizontal: spacing.gutter,
  },
}));
