import type { RouteSummary } from '@fernmile/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '../../../shared/api';
import { ConfirmDialog } from '../../../shared/components';
import { useApiClient, useShowToast } from '../../../shared/hooks';
import { useDownloadService } from '../../downloads';
import { refreshRoute } from '../../routes';

interface DeleteRouteDialogProps {
  route: RouteSummary;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteRouteDialog({
  route,
  onDeleted,
  onCancel,
}: DeleteRouteDialogProps): ReactNode {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const downloadService = useDownloadService();
  const showToast = useShowToast();

  async function deleteRoute(): Promise<void> {
    try {
      await apiClient.sendRequest('DELETE', `/routes/${route.id}`);
    } catch (error) {
      const isAlreadyDeleted = hasErrorCode(error, 'not_found');
      if (!isAlreadyDeleted) throw error;
    }
    await downloadService.deleteDownload(route.id);
  }

  const deletion = useMutation({
    mutationFn: deleteRoute,
    onSuccess: () => {
      onDeleted();
      refreshRoute(queryClient, route.id);
      showToast('Route deleted');
    },
  });

  return (
    <ConfirmDialog
      isVisible
      title="Delete this route?"
      message={`“${route.title}” is removed for good, with its share link, ratings and downloads.`}
      confirmLabel="Delete"
      isDestructive
      isPending={deletion.isPending}
      errorMessage={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onCancel}
    />
  );
}
