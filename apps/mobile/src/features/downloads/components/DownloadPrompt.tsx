import type { CoverageMode, DownloadEstimate, Route } from '@fernmile/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AppButton,
  AppDialog,
  AppText,
  Badge,
  ButtonRow,
  IconTile,
  Notice,
  QueryStatus,
} from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { formatBytes, formatCount } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { useDependencies } from '../../../shared/ports';
import { useDownloadEntries } from '../hooks/useDownloads';
import { findRefusal, listWarnings, selectCoverageMode } from '../services/downloadOffer';

interface DownloadOfferProps {
  route: Route;
  estimate: DownloadEstimate;
  refusal: string | null;
}

interface DownloadPromptProps {
  isVisible: boolean;
  route: Route;
  estimateQuery: UseQueryResult<DownloadEstimate>;
  onConfirm: (coverageMode: CoverageMode) => void;
  onDismiss: () => void;
}

function DownloadOffer({ route, estimate, refusal }: DownloadOfferProps): ReactNode {
  const styles = useStyles();
  const units = usePreference('units');
  const size = estimate[selectCoverageMode(estimate)];

  return (
    <>
      <View style={styles.header}>
        <IconTile icon="download" size={56} tone={refusal ? 'error' : 'action'} isRound />
        <AppText variant="title" role="heading" isCentered>
          {refusal ? 'Can’t download this route' : 'Download for offline use?'}
        </AppText>
        <AppText variant="subtitle" color="action" numberOfLines={3} isCentered>
          {route.title}
        </AppText>
      </View>
      <View style={styles.badges}>
        {size.tileCount > 0 && <Badge icon="map-outline" label="Map" />}
        <Badge icon="directions" label="Directions" />
        {route.pois.length > 0 && (
          <Badge icon="map-marker-outline" label={formatCount(route.pois.length, 'place')} />
        )}
      </View>
      <View style={styles.sizeRow}>
        <AppText color="textMuted">Size</AppText>
        <AppText variant="subtitle">{`About ${formatBytes(size.bytes)}`}</AppText>
      </View>
      {refusal ? (
        <Notice tone="error" message={refusal} />
      ) : (
        listWarnings(estimate, units).map((message) => <Notice key={message} message={message} />)
      )}
    </>
  );
}

/** Shows what a download holds, its size, and any reason that it cannot start. */
export function DownloadPrompt({
  isVisible,
  route,
  estimateQuery,
  onConfirm,
  onDismiss,
}: DownloadPromptProps): ReactNode {
  const { fileStore } = useDependencies();
  const otherEntries = useDownloadEntries().filter((entry) => entry.route.id !== route.id);
  const estimate = estimateQuery.data;
  const refusal = estimate ? findRefusal(estimate, otherEntries.length, fileStore) : null;
  const footer =
    estimate && !refusal ? (
      <ButtonRow
        buttons={[
          { label: 'Not now', variant: 'neutral', onPress: onDismiss },
          { label: 'Download', onPress: () => onConfirm(selectCoverageMode(estimate)) },
        ]}
      />
    ) : (
      <AppButton label="Close" variant="neutral" onPress={onDismiss} />
    );

  return (
    <AppDialog isVisible={isVisible} onDismiss={onDismiss} footer={footer}>
      {estimate ? (
        <DownloadOffer route={route} estimate={estimate} refusal={refusal} />
      ) : (
        <QueryStatus query={estimateQuery} />
      )}
    </AppDialog>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { alignItems: 'center', gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  sizeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.surfaceMuted,
  },
}));
