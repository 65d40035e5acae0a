import { Platform } from 'react-native';

import type { Clock, InstructionNotifier } from '../../shared/ports';
import { createSerialQueue } from '../createSerialQueue';
import { tryOperation } from '../tryOperation';
import { androidSurface } from './androidSurface';
import { iosSurface } from './iosSurface';
import type { NoticeUpdater } from './noticeSurface';
import { dismissNotification } from './notification';

/** The system posts after the call returns, so a last update can land after the first dismissal. */
const SECOND_DISMISSAL_DELAY_MS = 1000;

export function createInstructionNotifier(clock: Clock): InstructionNotifier {
  const surface = Platform.OS === 'ios' ? iosSurface : androidSurface;
  const enqueueOperation = createSerialQueue();
  let updateNotice: NoticeUpdater | null = null;

  /** Guidance continues whatever the system refuses to show. */
  async function runInOrder(operation: () => unknown): Promise<void> {
    await enqueueOperation(() => tryOperation(operation));
  }

  function dismissLateNotification(): void {
    void runInOrder(() => updateNotice === null && dismissNotification());
  }

  return {
    requestPermission: () => surface.requestPermission(),
    startNotices: (routeTitle, firstNotice) =>
      runInOrder(async () => {
        await tryOperation(() => surface.removeNotices());
        updateNotice = await surface.startSession({ clock, routeTitle, firstNotice });
      }),
    showNotice: (notice) => void runInOrder(() => updateNotice?.(notice)),
    endNotices: () =>
      runInOrder(() => {
        if (updateNotice) setTimeout(dismissLateNotification, SECOND_DISMISSAL_DELAY_MS);
        updateNotice = null;
        return surface.removeNotices();
      }),
  };
}
