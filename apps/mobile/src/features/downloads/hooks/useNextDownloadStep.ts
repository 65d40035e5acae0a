import { useMemberAction } from '../../account';
import { useDownloadService } from '../services/downloadService';
import { SIGN_IN_REASON } from '../services/downloadTexts';
import { getDownloadState } from '../store/downloadStores';
import type { DownloadEntry } from '../types';

interface DownloadStep {
  label: string;
  onPress: () => void;
}

/** The action that fits the download's state, if any. */
export function useNextDownloadStep(entry: DownloadEntry): DownloadStep | null {
  const downloadService = useDownloadService();
  const runMemberAction = useMemberAction();
  const { transfer } = entry;

  const createStartStep = (label: string, coverageMode = entry.coverageMode): DownloadStep => ({
    label,
    onPress: () =>
      runMemberAction(SIGN_IN_REASON, () => downloadService.startDownload(entry, coverageMode)),
  });

  if (!transfer) return getDownloadState(entry) === 'stale' ? createStartStep('Update') : null;
  if (transfer.state !== 'failed') {
    return { label: 'Cancel', onPress: () => void downloadService.cancelDownload(entry.route.id) };
  }
  if (transfer.failure === 'unavailable') return null;
  if (transfer.failure !== 'too_large') return createStartStep('Try again');
  return entry.coverageMode === 'bbox' ? createStartStep('Get smaller map', 'corridor') : null;
}
