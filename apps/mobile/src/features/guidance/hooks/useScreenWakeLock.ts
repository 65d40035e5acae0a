import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { usePreference } from '../../../shared/hooks';
import { useDependencies } from '../../../shared/ports';
import { useGuidanceSession } from './useGuidanceSession';

/** Without background updates, a screen that turns off would end guidance, whatever the setting. */
export function useScreenWakeLock(): void {
  const { wakeLock } = useDependencies();
  const trackingMode = useStore(useGuidanceSession().store, (state) => state.trackingMode);
  const isNeeded = usePreference('keepsScreenOn') || trackingMode === 'foreground';
  useFocusEffect(
    useCallback(() => {
      if (!isNeeded) return undefined;
      void wakeLock.acquire();
      return () => void wakeLock.release();
    }, [isNeeded, wakeLock]),
  );
}
