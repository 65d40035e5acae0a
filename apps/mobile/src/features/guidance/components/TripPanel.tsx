import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { AppIconButton, ButtonRow } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { useGuidanceService } from '../hooks/useGuidanceService';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { TripFigures } from './TripFigures';
import { TripProfile } from './TripProfile';
import { TripProgressBar } from './TripProgressBar';

const PROFILE_HEIGHT = { regular: 72, short: 52 };

const PAUSE_BUTTON = {
  label: 'Pause',
  icon: 'pause',
  variant: 'neutral',
  color: 'text',
  fillColor: 'surfaceMuted',
} as const;
const RESUME_BUTTON = {
  label: 'Resume',
  icon: 'play',
  variant: 'selection',
  color: 'onFill',
  fillColor: 'selection',
} as const;
const END_BUTTON = {
  label: 'End',
  icon: 'close',
  variant: 'destructiveTint',
  color: 'error',
  fillColor: 'errorTint',
} as const;

interface TripPanelProps {
  onEnd: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** On a short screen the buttons lose their labels and share a row with the progress. */
export function TripPanel({ onEnd, onLayout }: TripPanelProps): ReactNode {
  const styles = useStyles();
  const session = useGuidanceSession();
  const isShortScreen = useIsShortScreen();
  const isProfileOn = useStore(useGuidanceService().togglesStore, (toggles) => toggles.isProfileOn);
  const isPaused = useGuidanceState(({ status }) => status === 'paused');
  const buttons = [
    isPaused
      ? { ...RESUME_BUTTON, onPress: () => session.resumeTrip() }
      : { ...PAUSE_BUTTON, onPress: () => session.pauseTrip() },
    { ...END_BUTTON, onPress: onEnd },
  ];
  return (
    <View style={styles.card} onLayout={onLayout}>
      <TripFigures />
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          {isProfileOn ? (
            <TripProfile height={isShortScreen ? PROFILE_HEIGHT.short : PROFILE_HEIGHT.regular} />
          ) : (
            <TripProgressBar />
          )}
        </View>
        {isShortScreen &&
          buttons.map((button) => (
            <AppIconButton
              key={button.label}
              accessibilityLabel={button.label}
              style={styles.iconButton}
              {...button}
            />
          ))}
      </View>
      {!isShortScreen && <ButtonRow buttons={buttons} />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1 },
  iconButton: { width: 48, borderRadius: radii.card },
}));
