import type { Route } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundAction } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { useCurrentUser } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';
import { BookmarkAction } from '../../bookmarks';
import { DownloadAction } from '../../downloads';
import { MoreActions } from './MoreActions';
import { RateAction } from './RateAction';

export function RouteActions({
  route,
  shareToken,
}: {
  route: Route;
  shareToken?: string;
}): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isOwner = useCurrentUser()?.id === route.ownerId;
  return (
    <View style={styles.row}>
      <BookmarkAction routeId={route.id} shareToken={shareToken} />
      <DownloadAction route={route} shareToken={shareToken} />
      {isOwner && (
        <RoundAction
          icon="share-variant-outline"
          label="Share"
          onPress={() => navigation.navigate('Share', { routeId: route.id })}
        />
      )}
      <RateAction route={route} shareToken={shareToken} />
      <MoreActions route={route} shareToken={shareToken} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
}));
