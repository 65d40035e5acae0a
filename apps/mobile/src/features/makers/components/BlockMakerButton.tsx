import type { Maker } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';

import { AppIconButton, ConfirmDialog } from '../../../shared/components';
import { formatMakerName } from '../../../shared/format';
import { useMemberAction } from '../../account';
import { useRelationChange } from '../hooks/useMakers';

export function BlockMakerButton({ maker }: { maker: Maker }): ReactNode {
  const runAsMember = useMemberAction();
  const change = useRelationChange(maker.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function blockMaker(): void {
    setIsConfirming(false);
    change.mutate({ relation: 'blocks', isRelated: true });
  }

  return (
    <>
      <AppIconButton
        icon="account-cancel-outline"
        color="onHeader"
        accessibilityLabel="Block this maker"
        onPress={() => runAsMember('Sign in to block a maker', () => setIsConfirming(true))}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Block ${formatMakerName(maker.displayName)}?`}
        message="Their routes disappear from your map and your searches. They are not told."
        confirmLabel="Block"
        isDestructive
        onConfirm={blockMaker}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
