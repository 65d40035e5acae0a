import { type DownloadState, MAX_DOWNLOAD_BYTES, MAX_DOWNLOAD_COUNT } from '@fernmile/contracts';

import type { IconName, Tone } from '../../../shared/design';
import { formatBytes } from '../../../shared/format';
import type { DownloadFailure, TransferProgress } from '../types';

export const SIGN_IN_REASON = 'Sign in to download routes';

export const STATE_APPEARANCES: Record<
  DownloadState,
  { title: string; icon: IconName; tone: Tone }
> = {
  queued: { title: 'Waiting to download', icon: 'clock-outline', tone: 'selection' },
  downloading: { title: 'Downloading', icon: 'progress-download', tone: 'selection' },
  ready: { title: 'Available offline', icon: 'check-circle', tone: 'action' },
  stale: { title: 'Update available', icon: 'update', tone: 'caution' },
  failed: { title: 'Download failed', icon: 'alert-circle-outline', tone: 'error' },
};

export const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  connection: 'The connection dropped. The download restarts when you’re back online.',
  interrupted: 'The app closed during the download. It restarts when you’re online.',
  no_space: 'There isn’t enough space on this phone. Free some up and try again.',
  corrupt: 'The download arrived damaged or couldn’t be saved.',
  files_missing: 'The files of this download are no longer on this phone.',
  too_large: `The map is larger than the ${formatBytes(MAX_DOWNLOAD_BYTES)} limit.`,
  limit_reached: `You can keep ${MAX_DOWNLOAD_COUNT} downloads. Delete one in your Library first.`,
  unavailable: 'This route is no longer available.',
  signed_out: 'Sign in to finish this download.',
  server: 'Fernmile couldn’t prepare the map. Try again in a moment.',
};

/** In order. `weight` is the phase's usual share of the whole wait. */
export const TRANSFER_PHASES = [
  { phase: 'packaging', label: 'Preparing the map', weight: 0.45 },
  { phase: 'receiving', label: 'Receiving', weight: 0.4 },
  { phase: 'extracting', label: 'Saving to this phone', weight: 0.15 },
] as const;

/** The percentage of each of `TRANSFER_PHASES`. */
export function listPhasePercents({ phase, percent }: TransferProgress): number[] {
  const currentIndex = TRANSFER_PHASES.findIndex((candidate) => candidate.phase === phase);
  return TRANSFER_PHASES.map((_, index) => {
    if (index === currentIndex) return percent;
    return index < currentIndex ? 100 : 0;
  });
}

export function getOverallPercent(progress: TransferProgress): number {
  const percents = listPhasePercents(progress);
  return Math.round(
    TRANSFER_PHASES.reduce((sum, { weight }, index) => sum + weight * percents[index], 0),
  );
}
