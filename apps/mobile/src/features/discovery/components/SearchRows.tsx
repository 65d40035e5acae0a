import type { Place } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconTile, Touchable } from '../../../shared/components';
import { type IconName, sizes, spacing, type Tone } from '../../../shared/design';
import { getPlaceKey } from '../services/discoveryService';
import { PLACE_TYPE_APPEARANCES } from '../services/placeTypes';

/** A tap reaches a result while the keyboard is open, and scrolling closes the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;

export function SearchScrollView({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
    >
      {children}
    </ScrollView>
  );
}

export function SearchHeading({
  title,
  onClear,
}: {
  title: string;
  onClear?: () => void;
}): ReactNode {
  return (
    <View style={styles.heading}>
      <AppText variant="label" color="textMuted" role="heading" style={styles.text}>
        {title}
      </AppText>
      {onClear && (
        <Touchable
          aria-label={`Clear ${title.toLowerCase()}`}
          onPress={() => onClear()}
          style={styles.clearButton}
        >
          <AppText variant="label" color="action">
            Clear
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

interface SearchRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description?: string;
  onPress: () => void;
}

export function SearchRow({ icon, tone, title, description, onPress }: SearchRowProps): ReactNode {
  return (
    <Touchable
      testID="search-row"
      aria-label={description ? `${title}, ${description}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} size={40} isRound />
      <View style={styles.text}>
        <AppText variant="subtitle" numberOfLines={2}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="textMuted" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface PlaceRowsProps {
  places: Place[];
  isRecent?: boolean;
  onSelect: (place: Place) => void;
}

export function PlaceRows({ places, isRecent = false, onSelect }: PlaceRowsProps): ReactNode {
  return places.map((place) => {
    const { icon, label } = PLACE_TYPE_APPEARANCES[place.featureType];
    return (
      <SearchRow
        key={getPlaceKey(place)}
        icon={isRecent ? 'history' : icon}
        tone={isRecent ? 'neutral' : 'action'}
        title={place.name}
        description={place.regionName ? `${label} · ${place.regionName}` : label}
        onPress={() => onSelect(place)}
      />
    );
  });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  clearButton: { alignItems: 'flex-end', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
});
