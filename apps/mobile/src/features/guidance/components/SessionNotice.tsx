import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../../shared/components';
import { radii, shadows } from '../../../shared/design';
import { useDependencies } from '../../../shared/ports';
import { useGuidanceSession } from '../hooks/useGuidanceSession';
import { FOREGROUND_ONLY_MESSAGE } from '../services/describeDirections';
import type { SessionState } from '../services/GuidanceSession';

const NOTICES = {
  weak_signal: { icon: 'satellite-variant', message: 'Weak GPS signal' },
  speech_unresponsive: {
    icon: 'volume-off',
    message: 'The voice has stopped working. Restart Fernmile, then resume your trip.',
  },
  foreground_only: { icon: 'cellphone-lock', message: FOREGROUND_ONLY_MESSAGE },
  notifications_refused: {
    icon: 'bell-off-outline',
    message: 'Notifications are off, so the lock screen may not show your next turn.',
  },
} satisfies Record<string, ComponentProps<typeof Notice>>;

type Limitation = keyof typeof NOTICES;

/** Most urgent first. */
function listLimitations(state: SessionState): Limitation[] {
  const limitations: Limitation[] = [];
  if (state.guidance.signal?.isWeak) limitations.push('weak_signal');
  if (state.speechHealth === 'unresponsive') limitations.push('speech_unresponsive');
  if (state.trackingMode === 'foreground') limitations.push('foreground_only');
  if (!state.areNotificationsAllowed) limitations.push('notifications_refused');
  return limitations;
}

/** Shows one limitation of the running trip at a time, so that the map stays visible. */
export function SessionNotice(): ReactNode {
  const { appLifecycle } = useDependencies();
  const [dismissedLimitations, setDismissedLimitations] = useState<Limitation[]>([]);
  const limitation = useStore(useGuidanceSession().store, (state) =>
    listLimitations(state).find((candidate) => !dismissedLimitations.includes(candidate)),
  );
  if (!limitation) return null;

  const dismissAction = {
    label: 'OK',
    onPress: () => setDismissedLimitations([...dismissedLimitations, limitation]),
  };
  const actions = {
    weak_signal: undefined,
    speech_unresponsive: { label: 'Restart', onPress: () => void appLifecycle.reloadApp() },
    foreground_only: dismissAction,
    notifications_refused: dismissAction,
  };
  return (
    <View style={styles.container}>
      <Notice {...NOTICES[limitation]} action={actions[limitation]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { borderRadius: radii.card, ...shadows.control } });
