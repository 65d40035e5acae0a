import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, usePalette } from '../design';
import { useIsSlow } from '../hooks';
import { AppText } from './AppText';

/** Blank at first, so that a quick reply causes no flash. */
export function LoadingState({ caption }: { caption?: string }): ReactNode {
  const palette = usePalette();
  const isSlow = useIsSlow(true);
  return (
    <View style={styles.container}>
      {isSlow && <ActivityIndicator size="large" color={palette.action} aria-label="Loading" />}
      {isSlow && caption !== undefined && (
        <AppText color="textMuted" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
