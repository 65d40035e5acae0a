import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getErrorMessage } from '../../../shared/api';
import { ConfirmDialog, ListRow } from '../../../shared/components';
import { useShowToast } from '../../../shared/hooks';
import { useAccountService } from '../../account';
import { SettingsGroup } from './SettingsRows';

const CONSEQUENCES = [
  'This cannot be undone. You lose:',
  '• your routes and their share links',
  '• your bookmarks and ratings',
  '• the makers you follow',
  '• the downloads on this phone',
].join('\n');

export function DeleteAccountGroup(): ReactNode {
  const accountService = useAccountService();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => accountService.deleteAccount(),
    onSuccess: () => showToast('Your account was deleted'),
  });
  return (
    <SettingsGroup>
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete your account?"
        message={CONSEQUENCES}
        confirmLabel="Delete"
        isDestructive
        isPending={deletion.isPending}
        errorMessage={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsGroup>
  );
}
