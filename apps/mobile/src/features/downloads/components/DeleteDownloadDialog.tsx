import type { RouteSummary } from '@fernmile/contracts';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '../../../shared/components';
import { useDownloadService } from '../services/downloadService';

interface DeleteDownloadDialogProps {
  route: RouteSummary;
  isVisible: boolean;
  onDismiss: () => void;
}

export function DeleteDownloadDialog({
  route,
  isVisible,
  onDismiss,
}: DeleteDownloadDialogProps): ReactNode {
  const downloadService = useDownloadService();
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Delete this download?"
      message={`“${route.title}” will need a connection again. The route itself isn’t deleted.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => {
        onDismiss();
        void downloadService.deleteDownload(route.id);
      }}
      onCancel={onDismiss}
    />
  );
}
