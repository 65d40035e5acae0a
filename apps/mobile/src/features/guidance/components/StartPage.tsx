import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '../../../shared/components';
import { createThemedStyles, sizes } from '../../../shared/design';

/** The frame of each step before guidance starts. It can rotate, so it needs the side insets. */
export function StartPage({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <ScreenHeader title="Navigate" variant="close" />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.surface },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth },
}));
