import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { createThemedStyles, radii, shadows } from '../design';
import { AppIconButton } from './AppIconButton';

export function MapZoomButtons({ onZoom }: { onZoom: (deltaZoom: number) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AppIconButton icon="plus" accessibilityLabel="Zoom in" onPress={() => onZoom(1)} />
      <Divider />
      <AppIconButton icon="minus" accessibilityLabel="Zoom out" onPress={() => onZoom(-1)} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { borderRadius: radii.control, backgroundColor: palette.surface, ...shadows.control },
}));
