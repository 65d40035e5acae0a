import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { lightPalette } from '../../shared/design';
import type { InstructionNotice } from '../../shared/ports';

/** Posting again under one identifier replaces the notification in place. */
const NOTIFICATION_ID = 'next-instruction';
/** A channel's importance and sound are fixed at creation, so a change needs a new id. */
const CHANNEL_ID = 'next-instruction-v1';

/**
 * On Android the alert replaces the outdated instruction. On iOS it needs its own identifier,
 * because posting an instruction would cancel a pending request with the same one.
 */
const STOP_ALERT_ID = Platform.OS === 'android' ? NOTIFICATION_ID : 'stop-alert';
const STOP_ALERT_CHANNEL_ID = 'stop-alert-v1';
const STOP_ALERT_DELAY_S = 180;

// Without a handler, nothing is posted or updated while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Android only. */
export async function createNotificationChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Next turn',
    description: 'Shows the next turn on the lock screen while you navigate.',
    // Many phones hide notifications of lower importance from the lock screen.
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await Notifications.setNotificationChannelAsync(STOP_ALERT_CHANNEL_ID, {
    name: 'Navigation interrupted',
    description: 'Tells you when directions stop before the finish.',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export async function requestNotificationPermission(): Promise<boolean> {
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted;
}

export async function postNotification(notice: InstructionNotice): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title: [notice.distanceText, notice.instructionText].filter(Boolean).join(' · '),
      body: notice.remainingText,
      color: lightPalette.action,
      sticky: true,
      autoDismiss: false,
      // An omitted `sound` selects the default sound.
      sound: false,
      interruptionLevel: 'active',
    },
    // Posts at once. A null trigger would use Android's fallback channel, which vibrates.
    trigger: { channelId: CHANNEL_ID },
  });
}

/**
 * Replaces the pending alert. The system keeps it, so it also fires after the process is killed,
 * and while Android suspends timers.
 */
export async function scheduleStopAlert(): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: STOP_ALERT_ID,
    content: {
      title: 'Directions have stopped',
      body: 'Fernmile has lost your position or was closed. Open it to continue.',
      color: lightPalette.action,
      sound: true,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: STOP_ALERT_DELAY_S,
      channelId: STOP_ALERT_CHANNEL_ID,
    },
  });
}

export function cancelStopAlert(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(STOP_ALERT_ID);
}

export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
