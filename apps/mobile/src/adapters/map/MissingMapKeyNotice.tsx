import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { createThemedStyles, spacing, typography } from '../../shared/design';
import { NO_PADDING, useComputedScene } from '../../shared/map';
import type { MapViewProps } from '../../shared/ports';
import { getBuildSettings } from '../buildConfig';

/** Without an API key, Google Maps crashes the app when a map is created. */
export function canShowNativeMap(): boolean {
  return Platform.OS === 'ios' || getBuildSettings().hasGoogleMapsKey;
}

/** Still reports a viewport, so that Discover lists the routes around the user or a searched place. */
export function MissingMapKeyNotice(props: MapViewProps): ReactElement {
  const { handleLayout } = useComputedScene(props);
  const styles = useStyles();
  return (
    <View style={styles.background} onLayout={handleLayout}>
      <View style={[styles.content, props.padding ?? NO_PADDING]}>
        <Text style={styles.message}>
          The map is unavailable, because this version of Fernmile was built without a Google Maps
          key.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  background: { ...StyleSheet.absoluteFill, backgroundColor: palette.surfaceMuted },
  content: { position: 'absolute', justifyContent: 'center', padding: spacing.section },
  message: { ...typography.body, color: palette.textMuted, textAlign: 'center' },
}));
