import type { RoutePoint } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../shared/components';
import { radii, spacing } from '../../../shared/design';
import { RoutePreviewMap } from './RoutePreviewMap';

/** Shows the owner where a route starts and ends, before others can see it. */
export function EndpointDisclosure({ geometry }: { geometry: readonly RoutePoint[] }): ReactNode {
  return (
    <View style={styles.container}>
      <Notice
        icon="eye-outline"
        message="Others will see where this route starts and ends. Check that neither point gives away your home."
      />
      <View style={styles.map}>
        <RoutePreviewMap geometry={geometry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  map: { height: 200, borderRadius: radii.card, overflow: 'hidden', pointerEvents: 'none' },
});
