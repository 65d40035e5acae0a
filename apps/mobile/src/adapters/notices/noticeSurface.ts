import type { Clock, InstructionNotice } from '../../shared/ports';

export type NoticeUpdater = (notice: InstructionNotice) => Promise<void>;

interface NoticeSessionOptions {
  clock: Clock;
  routeTitle: string;
  firstNotice: InstructionNotice;
}

/** Where one platform shows notices. */
export interface NoticeSurface {
  requestPermission(): Promise<boolean>;
  startSession(options: NoticeSessionOptions): Promise<NoticeUpdater>;
  /** Also removes what an earlier process left. */
  removeNotices(): Promise<void>;
}
