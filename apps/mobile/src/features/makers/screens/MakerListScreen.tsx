import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Icon, ListRow, PagedList, ScreenHeader } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';
import { formatCount, formatMakerName } from '../../../shared/format';
import type { RootScreenProps } from '../../../shared/navigator';
import { type MakerRelation, useRelatedMakers } from '../hooks/useMakers';

const TEXTS: Record<MakerRelation, { title: string; emptyTitle: string; emptyHint: string }> = {
  follows: {
    title: 'Following',
    emptyTitle: 'You follow nobody yet',
    emptyHint: 'Tap a maker’s name on any route, then Follow.',
  },
  blocks: {
    title: 'Blocked makers',
    emptyTitle: 'You have blocked nobody',
    emptyHint: 'You can block a maker from their profile.',
  },
};

export function MakerListScreen({
  navigation,
  route: { params },
}: RootScreenProps<'MakerList'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const query = useRelatedMakers(params.relation);
  const { title, emptyTitle, emptyHint } = TEXTS[params.relation];
  return (
    <>
      <ScreenHeader title={title} variant="back" />
      <PagedList
        query={query}
        getKey={(maker) => maker.id}
        renderItem={(maker) => (
          <View style={styles.card}>
            <ListRow
              icon="account-outline"
              title={formatMakerName(maker.displayName)}
              description={formatCount(maker.routeCount, 'route')}
              accessory={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => navigation.navigate('MakerProfile', { makerId: maker.id })}
            />
          </View>
        )}
        emptyState={
          <EmptyState icon="account-multiple-outline" title={emptyTitle} hint={emptyHint} />
        }
        bottomInset={insets.bottom}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
}));
