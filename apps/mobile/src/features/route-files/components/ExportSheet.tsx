import type { ExportFormat, RouteSummary } from '@fernmile/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '../../../shared/api';
import { Icon, ListRow, ModalSheet, Notice } from '../../../shared/components';
import { type IconName, usePalette } from '../../../shared/design';
import { useApiClient, useIsSlow } from '../../../shared/hooks';
import { useDependencies } from '../../../shared/ports';
import { createExportFileName } from '../services/fileNames';

interface ExportOption {
  format: ExportFormat;
  mimeType: string;
  title: string;
  description: string;
  icon: IconName;
}

const EXPORT_OPTIONS: ExportOption[] = [
  {
    format: 'gpx',
    mimeType: 'application/gpx+xml',
    title: 'GPX track',
    description: 'The line and its places. Works with nearly every app and GPS device.',
    icon: 'map-marker-path',
  },
  {
    format: 'tcx',
    mimeType: 'application/vnd.garmin.tcx+xml',
    title: 'TCX course',
    description: 'The line with turn alerts, for bike computers and sports watches.',
    icon: 'watch',
  },
];

const ERROR_MESSAGES = { unreachable: 'Exporting needs a connection. Check your network.' };

interface ExportSheetProps {
  route: RouteSummary;
  shareToken?: string;
  isVisible: boolean;
  onDismiss: () => void;
}

export function ExportSheet({
  route,
  shareToken,
  isVisible,
  onDismiss,
}: ExportSheetProps): ReactNode {
  const palette = usePalette();
  const apiClient = useApiClient();
  const { shareSheet } = useDependencies();
  const routeExport = useMutation({
    mutationFn: async ({ format, mimeType }: ExportOption) => {
      const text = await apiClient.sendRequest<string>('GET', `/routes/${route.id}/export`, {
        query: { format, shareToken },
        replyFormat: 'text',
      });
      const fileName = createExportFileName(route.title, format);
      await shareSheet.shareFile({ fileName, mimeType, text });
    },
    onSuccess: () => onDismiss(),
  });
  const isSlow = useIsSlow(routeExport.isPending);

  function dismissSheet(): void {
    routeExport.reset();
    onDismiss();
  }

  return (
    <ModalSheet isVisible={isVisible} title="Export route" onDismiss={dismissSheet}>
      <View>
        {EXPORT_OPTIONS.map((option) => (
          <ListRow
            key={option.format}
            title={option.title}
            description={option.description}
            icon={option.icon}
            accessory={
              isSlow && routeExport.variables === option ? (
                <ActivityIndicator aria-label="Exporting" color={palette.action} />
              ) : (
                <Icon name="export-variant" color="action" />
              )
            }
            onPress={() => {
              if (!routeExport.isPending) routeExport.mutate(option);
            }}
          />
        ))}
      </View>
      {routeExport.error && (
        <Notice tone="error" message={getErrorMessage(routeExport.error, ERROR_MESSAGES)} />
      )}
    </ModalSheet>
  );
}
