import type { Route, ShareLink } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../shared/api';
import { AppText, ButtonRow, ConfirmDialog, Icon } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { useShowToast } from '../../../shared/hooks';
import { useDependencies } from '../../../shared/ports';
import { useShareLinkChange } from '../hooks/useShareLink';

export function ActiveLinkPanel({ route, link }: { route: Route; link: ShareLink }): ReactNode {
  const styles = useStyles();
  const { clipboard } = useDependencies();
  const showToast = useShowToast();
  const revocation = useShareLinkChange(route.id);
  const [isConfirming, setIsConfirming] = useState(false);

  async function copyLink(): Promise<void> {
    await clipboard.writeText(link.url);
    showToast('Link copied');
  }

  return (
    <View style={styles.panel}>
      <View style={styles.link}>
        <Icon name="link-variant" color="selection" />
        <AppText color="selection" selectable style={styles.url}>
          {link.url}
        </AppText>
      </View>
      <ButtonRow
        buttons={[
          {
            label: 'Copy link',
            icon: 'content-copy',
            variant: 'outlined',
            onPress: () => void copyLink(),
          },
          {
            label: 'Revoke link',
            icon: 'link-variant-off',
            variant: 'destructiveTint',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Revoke this link?"
        message={
          route.visibility === 'public'
            ? 'The link stops working for good. The route stays public.'
            : 'The route becomes private. Everyone who has the link loses access, also to their downloads.'
        }
        confirmLabel="Revoke"
        isDestructive
        isPending={revocation.isPending}
        errorMessage={revocation.isError ? getErrorMessage(revocation.error) : undefined}
        onConfirm={() => revocation.mutate('revoke')}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: { gap: spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.selectionTint,
  },
  url: { flex: 1, minWidth: 0 },
}));
