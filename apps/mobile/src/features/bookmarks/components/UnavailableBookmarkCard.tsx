import type { Bookmark } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIconButton, AppText, IconTile } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { formatDate } from '../../../shared/format';
import { useBookmarkChange } from '../hooks/useBookmarks';

export function UnavailableBookmarkCard({ bookmark }: { bookmark: Bookmark }): ReactNode {
  const styles = useStyles();
  const change = useBookmarkChange();
  return (
    <View style={styles.card}>
      <IconTile icon="link-variant-off" size={56} tone="neutral" />
      <View style={styles.text}>
        <AppText variant="subtitle">No longer available</AppText>
        <AppText color="textMuted">Bookmarked on {formatDate(bookmark.createdAt)}</AppText>
      </View>
      <AppIconButton
        icon="trash-can-outline"
        color="textMuted"
        accessibilityLabel="Remove unavailable bookmark"
        onPress={() => change.mutate({ routeId: bookmark.routeId, isBookmarked: false })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  text: { flex: 1 },
}));
