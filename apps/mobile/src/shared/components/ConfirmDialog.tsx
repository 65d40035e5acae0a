import type { ReactNode } from 'react';

import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  /** Why the confirmed action failed. */
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  return (
    <AppDialog
      isVisible={isVisible}
      onDismiss={onCancel}
      footer={
        <ButtonRow
          buttons={[
            { label: cancelLabel, variant: 'neutral', onPress: onCancel },
            {
              label: confirmLabel,
              variant: isDestructive ? 'destructive' : 'primary',
              isPending,
              onPress: onConfirm,
            },
          ]}
        />
      }
    >
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="textMuted">
        {message}
      </AppText>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
    </AppDialog>
  );
}
