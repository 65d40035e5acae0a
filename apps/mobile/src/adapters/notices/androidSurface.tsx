import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { InstructionNotice } from '../../shared/ports';
import { createNoticeThrottle } from './createNoticeThrottle';
import { NextTurnWidget } from './NextTurnWidget';
import type { NoticeSurface } from './noticeSurface';
import {
  createNotificationChannels,
  dismissNotifications,
  postNotification,
  requestNotificationPermission,
} from './notification';

/** Equals the widget's `name` in app.config.ts. */
const WIDGET_NAME = 'NextTurn';
/** Android drops faster updates. The refresh restores a notification that the user dismissed. */
const NOTIFICATION_RATE = { minIntervalMs: 1000, refreshIntervalMs: 60_000 };
/** Each update renders a bitmap and writes it to a file. */
const WIDGET_RATE = { minIntervalMs: 5000, refreshIntervalMs: Infinity };

/** Not persisted: guidance ends with its process, so a new process has no instruction to show. */
let widgetNotice: InstructionNotice | null = null;

function updateWidget(notice: InstructionNotice | null): Promise<void> {
  widgetNotice = notice;
  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: () => <NextTurnWidget notice={widgetNotice} />,
  });
}

// At module scope, because the launcher can start the bundle for this task with no React tree.
registerWidgetTaskHandler(({ renderWidget }) => {
  renderWidget(<NextTurnWidget notice={widgetNotice} />);
  return Promise.resolve();
});

/** A silent ongoing notification, and the home screen widget. */
export const androidSurface: NoticeSurface = {
  async requestPermission() {
    // Android 13 shows no dialog to an app that has no channel.
    await createNotificationChannels();
    return requestNotificationPermission();
  },

  async startSession({ clock, firstNotice }) {
    const acceptForNotification = createNoticeThrottle(clock, NOTIFICATION_RATE);
    const acceptForWidget = createNoticeThrottle(clock, WIDGET_RATE);

    async function updateNotice(notice: InstructionNotice): Promise<void> {
      await Promise.allSettled([
        acceptForNotification(notice) && postNotification(notice),
        acceptForWidget(notice) && updateWidget(notice),
      ]);
    }

    await createNotificationChannels();
    await updateNotice(firstNotice);
    return updateNotice;
  },

  async removeNotices() {
    await Promise.all([dismissNotifications(), updateWidget(null)]);
  },
};
