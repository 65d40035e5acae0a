import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppButton, AppIconButton, AppText, Icon, RouteCard } from '../../../shared/components';
import { spacing, TONE_COLORS } from '../../../shared/design';
import { formatBytes } from '../../../shared/format';
import { useRootNavigation } from '../../../shared/navigator';
import { useTransferProgress } from '../hooks/useDownloads';
import { useNextDownloadStep } from '../hooks/useNextDownloadStep';
import { FAILURE_MESSAGES, getOverallPercent, STATE_APPEARANCES } from '../services/downloadTexts';
import { getDownloadState, isTransferPending } from '../store/downloadStores';
import type { DownloadEntry } from '../types';
import { ProgressBar } from './ProgressBar';

/** With less room than this, the buttons move to a row of their own. */
const MIN_STATUS_WIDTH = 150;

function DownloadStatus({ entry }: { entry: DownloadEntry }): ReactNode {
  const { route, copy, transfer } = entry;
  const progress = useTransferProgress(route.id);
  const state = getDownloadState(entry);
  const { title, icon, tone } = STATE_APPEARANCES[state];
  const color = TONE_COLORS[tone].foreground;
  if (state === 'downloading') {
    return (
      <View style={styles.status}>
        <ProgressBar label={title} percent={getOverallPercent(progress)} />
      </View>
    );
  }
  return (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.status}>
        <AppText variant="label" color={color}>
          {title}
        </AppText>
        {transfer?.state === 'failed' && (
          <AppText variant="caption" color="textMuted">
            {FAILURE_MESSAGES[transfer.failure]}
          </AppText>
        )}
        {copy && (
          <AppText variant="caption" color="textMuted">
            {`${formatBytes(copy.byteCount)} saved${copy.tileCount === 0 ? ', without a map' : ''}`}
          </AppText>
        )}
      </View>
    </>
  );
}

export function DownloadCard({
  entry,
  onDelete,
}: {
  entry: DownloadEntry;
  onDelete: () => void;
}): ReactNode {
  const { route, shareToken } = entry;
  const navigation = useRootNavigation();
  const { fontScale } = useWindowDimensions();
  const nextStep = useNextDownloadStep(entry);
  return (
    <RouteCard
      route={route}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id, shareToken })}
      footer={
        <View style={styles.footer}>
          <View style={[styles.row, { flexGrow: 1, flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
            <DownloadStatus entry={entry} />
          </View>
          <View style={styles.row}>
            {nextStep && <AppButton {...nextStep} variant="text" />}
            {!isTransferPending(entry) && (
              <AppIconButton
                icon="trash-can-outline"
                color="textMuted"
                accessibilityLabel={`Delete download of ${route.title}`}
                onPress={onDelete}
              />
            )}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, paddingVertical: spacing.sm },
});
