import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../../shared/design';
import { useDiscoveryService } from '../services/discoveryService';
import { getSheetHeights, SHEET_STOPS } from '../services/screenLayout';

interface SheetState {
  /** A covered screen can have a height of 0, at which a mounted sheet would lose its stop. */
  hasSpace: boolean;
  stopIndex: number;
  heights: number[];
  animatedIndex: SharedValue<number>;
  isFull: boolean;
  /** The height at the last stop that left the map visible. Opening the list must not change the view. */
  restingHeight: number;
  raiseSheet: () => void;
  lowerSheet: () => void;
  handleChange: (stopIndex: number) => void;
  handleScreenLayout: (event: LayoutChangeEvent) => void;
}

export function useSheetState(headerHeight: number): SheetState {
  const { mapStore } = useDiscoveryService();
  const isFocused = useIsFocused();
  const estimatedHeight = useWindowDimensions().height - sizes.tabBar - useSafeAreaInsets().bottom;
  const [screenHeight, setScreenHeight] = useState(estimatedHeight);
  const heights = useMemo(
    () => getSheetHeights(screenHeight - headerHeight),
    [screenHeight, headerHeight],
  );
  const [hasSpace, setHasSpace] = useState(true);
  const animatedIndex = useSharedValue(SHEET_STOPS.half);
  const [isFull, setIsFull] = useState(false);
  const [restingStop, setRestingStop] = useState(SHEET_STOPS.half);

  // A picked place shows both the map and what is there.
  useEffect(
    () =>
      mapStore.subscribe(({ searchedPlace }, previousState) => {
        if (!searchedPlace || searchedPlace === previousState.searchedPlace) return;
        setIsFull(false);
        setRestingStop(SHEET_STOPS.half);
      }),
    [mapStore],
  );

  return {
    hasSpace,
    stopIndex: isFull ? SHEET_STOPS.full : restingStop,
    heights,
    animatedIndex,
    isFull,
    restingHeight: heights[restingStop],
    raiseSheet: () => setIsFull(true),
    lowerSheet: () => setIsFull(false),
    handleChange: (stopIndex) => {
      if (!isFocused || stopIndex < SHEET_STOPS.collapsed) return;
      setIsFull(stopIndex === SHEET_STOPS.full);
      if (stopIndex !== SHEET_STOPS.full) setRestingStop(stopIndex);
    },
    handleScreenLayout: ({ nativeEvent: { layout } }) => {
      setHasSpace(layout.height > 0);
      if (layout.height > 0) setScreenHeight(layout.height);
    },
  };
}
