import type BottomSheet from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useDiscoveryService } from '../services/discoveryService';
import { getSheetHeights, SHEET_STOPS } from '../services/screenLayout';

interface SheetState {
  sheetRef: RefObject<BottomSheet | null>;
  heights: number[];
  animatedIndex: SharedValue<number>;
  isFull: boolean;
  /** The height at the last stop that left the map visible. Opening the list must not change the view. */
  restingHeight: number;
  raiseSheet: () => void;
  lowerSheet: () => void;
  handleChange: (stopIndex: number) => void;
}

export function useSheetState(availableHeight: number): SheetState {
  const { mapStore } = useDiscoveryService();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(SHEET_STOPS.half);
  const [isFull, setIsFull] = useState(false);
  const [restingStop, setRestingStop] = useState(SHEET_STOPS.half);
  const heights = useMemo(() => getSheetHeights(availableHeight), [availableHeight]);

  // The user should see the map move to a place that they pick.
  useEffect(
    () =>
      mapStore.subscribe(({ searchedPlace }, previousState) => {
        const isNewPlace = searchedPlace && searchedPlace !== previousState.searchedPlace;
        if (isNewPlace) sheetRef.current?.snapToIndex(restingStop);
      }),
    [mapStore, restingStop],
  );

  return {
    sheetRef,
    heights,
    animatedIndex,
    isFull,
    restingHeight: heights[restingStop],
    raiseSheet: () => {
      setIsFull(true);
      sheetRef.current?.snapToIndex(SHEET_STOPS.full);
    },
    lowerSheet: () => {
      setIsFull(false);
      sheetRef.current?.snapToIndex(restingStop);
    },
    handleChange: (stopIndex) => {
      setIsFull(stopIndex === SHEET_STOPS.full);
      if (stopIndex === SHEET_STOPS.collapsed || stopIndex === SHEET_STOPS.half)
        setRestingStop(stopIndex);
    },
  };
}
