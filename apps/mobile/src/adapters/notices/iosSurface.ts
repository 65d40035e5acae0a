import type { LiveActivity } from 'expo-widgets';

import { lightPalette } from '../../shared/design';
import type { InstructionNotice } from '../../shared/ports';
import { tryOperation } from '../tryOperation';
import { createNoticeThrottle } from './createNoticeThrottle';
import { nextTurnActivity, type NextTurnActivityProps } from './nextTurnActivity';
import type { NoticeSurface } from './noticeSurface';
import {
  dismissNotifications,
  postNotification,
  requestNotificationPermission,
} from './notification';

/** The refresh renews the stale date while the user stands still. */
const ACTIVITY_RATE = { minIntervalMs: 3000, refreshIntervalMs: 60_000 };
/** An activity outlives its process. Once stale, it stops showing the last instruction. */
const STALE_AFTER_MS = 180_000;

const SYSTEM_NAMES: Record<InstructionNotice['symbol'], NextTurnActivityProps['systemName']> = {
  start: 'location.north.fill',
  left: 'arrow.turn.up.left',
  right: 'arrow.turn.up.right',
  slight_left: 'arrow.up.left',
  slight_right: 'arrow.up.right',
  straight: 'arrow.up',
  u_turn: 'arrow.uturn.down',
  arrive: 'flag.checkered',
  warning: 'exclamationmark.triangle.fill',
  paused: 'pause.fill',
};

function getActivityProps(notice: InstructionNotice, routeTitle: string): NextTurnActivityProps {
  return {
    systemName: SYSTEM_NAMES[notice.symbol],
    distanceText: notice.distanceText,
    instructionText: notice.instructionText,
    footerText: [notice.remainingText, routeTitle].filter(Boolean).join(' · '),
    backgroundColor: lightPalette.guidanceBanner,
    textColor: lightPalette.onHeader,
  };
}

/** A Live Activity or, where there is none, one soundless notification per announcement. */
export const iosSurface: NoticeSurface = {
  requestPermission: requestNotificationPermission,

  async startSession({ clock, routeTitle, firstNotice }) {
    const acceptNotice = createNoticeThrottle(clock, ACTIVITY_RATE);
    const getStaleDate = (): Date => new Date(clock.getTimestampMs() + STALE_AFTER_MS);
    let activity: LiveActivity<NextTurnActivityProps> | null = null;
    try {
      const props = getActivityProps(firstNotice, routeTitle);
      activity = nextTurnActivity.start(props, undefined, getStaleDate());
    } catch {
      // The user has turned Live Activities off.
      await tryOperation(() => postNotification(firstNotice));
    }

    return async (notice) => {
      if (activity && acceptNotice(notice)) {
        const props = getActivityProps(notice, routeTitle);
        // The update rejects after the user has dismissed the activity, or after its 8-hour limit.
        const isUpdated = await tryOperation(() => activity?.update(props, getStaleDate()));
        if (!isUpdated) activity = null;
      }
      if (!activity && notice.isAnnouncement) await postNotification(notice);
    };
  },

  async removeNotices() {
    const endings = nextTurnActivity.getInstances().map((activity) => activity.end('immediate'));
    await Promise.all([...endings, dismissNotifications()]);
  },
};
