import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapButton } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useRootNavigation } from '../../../shared/navigator';

export function FloatingBackButton(): ReactNode {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  return (
    <MapButton
      icon="arrow-left"
      accessibilityLabel="Back"
      onPress={() => navigation.goBack()}
      style={[styles.button, { top: insets.top + spacing.sm }]}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', left: spacing.gutter } });
