import type { Maker } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppButton, AppText, IconTile } from '../../../shared/components';
import { createThemedStyles, spacing } from '../../../shared/design';
import { formatCount, formatMakerName } from '../../../shared/format';
import { useCurrentUser } from '../../../shared/hooks';
import { useMemberAction } from '../../account';
import { useRelationChange } from '../hooks/useMakers';

/** The green band beneath the header, with the maker's name, counts and Follow button. */
export function MakerBand({ maker }: { maker: Maker }): ReactNode {
  const styles = useStyles();
  const runAsMember = useMemberAction();
  const change = useRelationChange(maker.id);
  const canFollow = useCurrentUser()?.id !== maker.id && !maker.isBlocked;

  function toggleFollow(): void {
    runAsMember('Sign in to follow makers', () =>
      change.mutate({ relation: 'follows', isRelated: !maker.isFollowed }),
    );
  }

  return (
    <View style={styles.band}>
      <View style={styles.identity}>
        <IconTile icon="account" size={56} isRound />
        <View style={styles.text}>
          <AppText
            variant="title"
            color="onHeader"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {formatMakerName(maker.displayName)}
          </AppText>
          <AppText color="onHeader" maxFontSizeMultiplier={1.3}>
            {formatCount(maker.routeCount, 'route')} ·{' '}
            {formatCount(maker.followerCount, 'follower')}
          </AppText>
        </View>
      </View>
      {canFollow && (
        <AppButton
          label={maker.isFollowed ? 'Following' : 'Follow'}
          icon={maker.isFollowed ? 'check' : 'account-plus-outline'}
          variant="neutral"
          isPending={change.isPending}
          onPress={toggleFollow}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  band: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    backgroundColor: palette.header,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
}));
