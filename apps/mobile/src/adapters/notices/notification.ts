import * as Notifications from 'expo-notifications';

import { lightPalette } from '../../shared/design';
import type { InstructionNotice } from '../../shared/ports';

/** Posting again under one identifier replaces the notification in place. */
const NOTIFICATION_ID = 'next-instruction';
/** A channel's importance and sound are fixed at creation, so a change needs a new id. */
const CHANNEL_ID = 'next-instruction-v1';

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
export async function createNotificationChannel(): Promise<void> {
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
}

export async function requestNotificationPermission(): Promise<boolean> {
  const { granted } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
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

export function dismissNotification(): Promise<void> {
  return Notifications.dismissNotificationAsync(NOTIFICATION_ID);
}
