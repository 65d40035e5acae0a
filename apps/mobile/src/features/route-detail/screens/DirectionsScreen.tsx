import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '../../../shared/components';
import { createThemedStyles, spacing } from '../../../shared/design';
import type { RootScreenProps } from '../../../shared/navigator';
import { InstructionRow, useRouteData } from '../../routes';
import { RouteStatus } from '../components/RouteStatus';

export function DirectionsScreen({ route: { params } }: RootScreenProps<'Directions'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { route, query } = useRouteData(params);
  if (!route) return <RouteStatus query={query} />;
  return (
    <>
      <ScreenHeader title="Directions" variant="back" />
      <FlashList
        data={route.instructions}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <InstructionRow instruction={item} />
          </View>
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
