import type { User } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog, ListRow } from '../../../shared/components';
import { useRootNavigation } from '../../../shared/navigator';
import { useAccountService } from '../../account';
import { LinkRow, SettingsGroup } from './SettingsRows';

export function AccountGroup({ user }: { user: User }): ReactNode {
  const navigation = useRootNavigation();
  const accountService = useAccountService();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <SettingsGroup title="Account">
      <LinkRow
        icon="account-outline"
        title="Display name"
        description={user.displayName || 'Not chosen yet'}
        onPress={() => navigation.navigate('DisplayName')}
      />
      <LinkRow
        icon="account-heart-outline"
        title="Following"
        onPress={() => navigation.navigate('MakerList', { relation: 'follows' })}
      />
      <LinkRow
        icon="account-cancel-outline"
        title="Blocked makers"
        onPress={() => navigation.navigate('MakerList', { relation: 'blocks' })}
      />
      <ListRow
        icon="logout"
        title="Sign out"
        description={user.email}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <ConfirmDialog
        isVisible={isConfirmingSignOut}
        title="Sign out?"
        message="Your private downloads and any unsaved plan are removed from this phone. Your routes and bookmarks stay in your account."
        confirmLabel="Sign out"
        onConfirm={() => void accountService.signOut()}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </SettingsGroup>
  );
}
