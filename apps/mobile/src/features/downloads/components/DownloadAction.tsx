import type { DownloadState, Route } from '@fernmile/contracts';
import { type ReactNode, useEffect, useState } from 'react';

import { RoundAction } from '../../../shared/components';
import { formatBytes } from '../../../shared/format';
import { useMemberAction } from '../../account';
import { useDownloadEstimate } from '../hooks/useDownloadEstimate';
import { useDownloadEntry, useTransferProgress } from '../hooks/useDownloads';
import { selectCoverageMode } from '../services/downloadOffer';
import { useDownloadService } from '../services/downloadService';
import { getOverallPercent, SIGN_IN_REASON, STATE_APPEARANCES } from '../services/downloadTexts';
import { getDownloadState } from '../store/downloadStores';
import type { DownloadEntry } from '../types';
import { DeleteDownloadDialog } from './DeleteDownloadDialog';
import { DownloadPrompt } from './DownloadPrompt';
import { DownloadSheet } from './DownloadSheet';

const LABELS: Record<DownloadState, string> = {
  queued: 'Waiting',
  downloading: 'Saving',
  ready: 'Offline',
  stale: 'Update',
  failed: 'Failed',
};

function StatusAction({
  entry,
  onPress,
}: {
  entry: DownloadEntry;
  onPress: () => void;
}): ReactNode {
  const percent = getOverallPercent(useTransferProgress(entry.route.id));
  const state = getDownloadState(entry);
  const { title, icon, tone } = STATE_APPEARANCES[state];
  const size = entry.copy ? formatBytes(entry.copy.byteCount) : undefined;
  return (
    <RoundAction
      icon={icon}
      tone={tone}
      label={LABELS[state]}
      detail={state === 'downloading' ? `${percent}%` : size}
      accessibilityLabel={title}
      onPress={onPress}
    />
  );
}

/** Route Detail's button, with the prompt that starts a download and the sheet that follows it. */
export function DownloadAction({
  route,
  shareToken,
}: {
  route: Route;
  shareToken?: string;
}): ReactNode {
  const downloadService = useDownloadService();
  const runMemberAction = useMemberAction();
  const entry = useDownloadEntry(route.id);
  const estimateQuery = useDownloadEstimate(route, shareToken);
  const estimate = estimateQuery.data;
  const [overlay, setOverlay] = useState<'prompt' | 'sheet' | 'deletion' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  useEffect(() => {
    downloadService.recordRouteAccess({ route, shareToken });
  }, [downloadService, route, shareToken]);

  return (
    <>
      {entry ? (
        <StatusAction entry={entry} onPress={() => setOverlay('sheet')} />
      ) : (
        <RoundAction
          icon="download-outline"
          label="Download"
          detail={estimate && formatBytes(estimate[selectCoverageMode(estimate)].bytes)}
          onPress={() => runMemberAction(SIGN_IN_REASON, () => setOverlay('prompt'))}
        />
      )}
      <DownloadPrompt
        isVisible={overlay === 'prompt'}
        route={route}
        estimateQuery={estimateQuery}
        onConfirm={(coverageMode) => {
          downloadService.startDownload({ route, shareToken }, coverageMode);
          setOverlay('sheet');
        }}
        onDismiss={closeOverlay}
      />
      {entry && (
        <DownloadSheet
          entry={entry}
          isVisible={overlay === 'sheet'}
          onDelete={() => setOverlay('deletion')}
          onDismiss={closeOverlay}
        />
      )}
      <DeleteDownloadDialog
        route={route}
        isVisible={overlay === 'deletion'}
        onDismiss={closeOverlay}
      />
    </>
  );
}
