import { ROUTE_SORTS, type RouteSort } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { AppText, type Choice, ChoiceSheet, Icon, Touchable } from '../../../shared/components';
import { sizes, spacing, usePalette } from '../../../shared/design';
import { useIsSlow } from '../../../shared/hooks';
import { useRouteSort } from '../hooks/useDiscoveryState';
import { useDiscoveryService } from '../services/discoveryService';

/** The header is the whole of the collapsed sheet, so it stays on one line. */
const MAX_FONT_SCALE = 1.3;

const SORT_CHOICES: Record<RouteSort, Omit<Choice<RouteSort>, 'value'>> = {
  score: { label: 'Top rated', icon: 'star-outline' },
  proximity: { label: 'Nearest', description: 'To the middle of the map', icon: 'crosshairs' },
  length: { label: 'Shortest', icon: 'sort-ascending' },
  length_desc: { label: 'Longest', icon: 'sort-descending' },
};

function SortButton(): ReactNode {
  const { searchStore } = useDiscoveryService();
  const sort = useRouteSort();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Sort: ${SORT_CHOICES[sort].label}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.sortButton}
      >
        <AppText variant="label" color="action" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {SORT_CHOICES[sort].label}
        </AppText>
        <Icon name="chevron-down" size={20} color="action" />
      </Touchable>
      <ChoiceSheet
        isVisible={isOpen}
        title="Sort routes"
        choices={ROUTE_SORTS.map((value) => ({ value, ...SORT_CHOICES[value] }))}
        selectedValue={sort}
        onSelect={(value) => searchStore.setState({ sort: value })}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

interface ResultsHeaderProps {
  title: string;
  /** The results on screen are those of the previous search. */
  isUpdating?: boolean;
  isSortable?: boolean;
}

export function ResultsHeader({
  title,
  isUpdating = false,
  isSortable = false,
}: ResultsHeaderProps): ReactNode {
  const palette = usePalette();
  const isSlow = useIsSlow(isUpdating);
  return (
    <View style={styles.row}>
      <AppText
        variant="title"
        role="heading"
        aria-live="polite"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {isSlow && <ActivityIndicator color={palette.action} aria-label="Loading" />}
      {isSortable && <SortButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
  title: { flexShrink: 1 },
  sortButton: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: 'auto' },
});
