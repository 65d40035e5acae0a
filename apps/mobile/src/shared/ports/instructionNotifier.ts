import type { InstructionType } from '@fernmile/contracts';

/** Text is already formatted, because widgets render in a separate runtime. */
export interface InstructionNotice {
  symbol: InstructionType | 'warning' | 'paused';
  /** For example "120 m". */
  distanceText: string;
  /** For example "Turn left onto Mill Lane". */
  instructionText: string;
  /** For example "4.2 km · 55 min". */
  remainingText: string;
  /** The instruction is being announced now. */
  isAnnouncement: boolean;
}

/** Shows the next instruction on the lock screen and in widgets. */
export interface InstructionNotifier {
  /** Resolves to false when the user refuses notifications. */
  requestPermission(): Promise<boolean>;
  /** Must be called in the foreground. */
  startNotices(routeTitle: string, notice: InstructionNotice): Promise<void>;
  /**
   * Returns at once, and limits its own update rate. Call it on every fix: when calls stop outside
   * a pause, the user is alerted that guidance has stopped.
   */
  showNotice(notice: InstructionNotice): void;
  /** Also removes what an earlier process left. */
  endNotices(): Promise<void>;
}
