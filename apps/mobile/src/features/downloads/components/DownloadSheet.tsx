import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, ButtonRow, IconTile, ModalSheet } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { formatBytes } from '../../../shared/format';
import { useTransferProgress } from '../hooks/useDownloads';
import { useNextDownloadStep } from '../hooks/useNextDownloadStep';
import {
  FAILURE_MESSAGES,
  listPhasePercents,
  STATE_APPEARANCES,
  TRANSFER_PHASES,
} from '../services/downloadTexts';
import { getDownloadState, isTransferPending } from '../store/downloadStores';
import type { DownloadEntry } from '../types';
import { ProgressBar } from './ProgressBar';

const PREVIOUS_COPY_NOTE = 'Your saved copy still works.';

interface DownloadSheetProps {
  entry: DownloadEntry;
  isVisible: boolean;
  onDelete: () => void;
  onDismiss: () => void;
}

function describeDownload(entry: DownloadEntry): string {
  const { transfer, copy } = entry;
  if (transfer?.state === 'failed') {
    return [FAILURE_MESSAGES[transfer.failure], ...(copy ? [PREVIOUS_COPY_NOTE] : [])].join(' ');
  }
  if (transfer || !copy) return 'You can close this. It continues in your Library.';
  if (getDownloadState(entry) === 'stale') {
    return `The route has changed since you downloaded it. ${PREVIOUS_COPY_NOTE}`;
  }
  const contents = copy.tileCount > 0 ? 'map, directions and places' : 'directions and places';
  return `The ${contents} work without a connection. They use ${formatBytes(copy.byteCount)} on this phone.`;
}

/** The state of one download, with its progress while it runs. */
export function DownloadSheet({
  entry,
  isVisible,
  onDelete,
  onDismiss,
}: DownloadSheetProps): ReactNode {
  const percents = listPhasePercents(useTransferProgress(entry.route.id));
  const nextStep = useNextDownloadStep(entry);
  const { title, icon, tone } = STATE_APPEARANCES[getDownloadState(entry)];

  return (
    <ModalSheet isVisible={isVisible} title={entry.route.title} onDismiss={onDismiss}>
      <View style={styles.summary}>
        <IconTile icon={icon} size={72} tone={tone} isRound />
        <AppText variant="title" aria-live="polite" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {describeDownload(entry)}
        </AppText>
      </View>
      {nextStep && isTransferPending(entry) ? (
        <>
          {TRANSFER_PHASES.map(({ label }, index) => (
            <ProgressBar key={label} label={label} percent={percents[index]} />
          ))}
          <AppButton {...nextStep} variant="destructiveTint" style={styles.cancelButton} />
        </>
      ) : (
        <ButtonRow
          buttons={[
            { label: 'Delete', variant: 'destructiveTint', onPress: onDelete },
            nextStep ?? { label: 'Done', onPress: onDismiss },
          ]}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  cancelButton: { marginTop: spacing.sm },
});
