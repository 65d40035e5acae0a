import { Platform } from 'react-native';

import { createSerialQueue } from '../../shared/createSerialQueue';
import type { Clock, InstructionNotice, InstructionNotifier } from '../../shared/ports';
import { tryOperation } from '../tryOperation';
import { androidSurface } from './androidSurface';
import { createNoticeThrottle } from './createNoticeThrottle';
import { iosSurface } from './iosSurface';
import type { NoticeUpdater } from './noticeSurface';
import { cancelStopAlert, dismissNotifications, scheduleStopAlert } from './notification';

/** The system posts after the call returns, so a last update can land after the first dismissal. */
const SECOND_DISMISSAL_DELAY_MS = 1000;
const STOP_ALERT_RATE = { minIntervalMs: 30_000, refreshIntervalMs: 30_000 };

export function createInstructionNotifier(clock: Clock): InstructionNotifier {
  const surface = Platform.OS === 'ios' ? iosSurface : androidSurface;
  const enqueueOperation = createSerialQueue();
  let updateNotice: NoticeUpdater | null = null;

  /** Guidance continues whatever the system refuses to show. */
  async function runInOrder(operation: () => unknown): Promise<void> {
    await enqueueOperation(() => tryOperation(operation));
  }

  function dismissLateNotification(): void {
    void runInOrder(() => updateNotice === null && dismissNotifications());
  }

  /** Each notice postpones the stop alert, which therefore fires only when notices stop coming. */
  async function startSession(routeTitle: string, firstNotice: InstructionNotice): Promise<void> {
    await tryOperation(() => surface.removeNotices());
    const updateSurface = await surface.startSession({ clock, routeTitle, firstNotice });
    const acceptForStopAlert = createNoticeThrottle(clock, STOP_ALERT_RATE);
    updateNotice = async (notice) => {
      await updateSurface(notice);
      if (!acceptForStopAlert(notice)) return;
      await (notice.symbol === 'paused' ? cancelStopAlert() : scheduleStopAlert());
    };
  }

  return {
    requestPermission: () => surface.requestPermission(),
    startNotices: (routeTitle, firstNotice) =>
      runInOrder(() => startSession(routeTitle, firstNotice)),
    showNotice: (notice) => void runInOrder(() => updateNotice?.(notice)),
    endNotices: () =>
      runInOrder(() => {
        if (updateNotice) setTimeout(dismissLateNotification, SECOND_DISMISSAL_DELAY_MS);
        updateNotice = null;
        return Promise.all([cancelStopAlert(), surface.removeNotices()]);
      }),
  };
}
