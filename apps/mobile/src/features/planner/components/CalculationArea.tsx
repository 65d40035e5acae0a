import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { opacities, spacing, usePalette } from '../../../shared/design';
import { useIsSlow } from '../../../shared/hooks';

interface CalculationAreaProps {
  /** Reserved in every state, so that the map above does not shift under the user's finger. */
  minHeight: number;
  isCalculating: boolean;
  children: ReactNode;
}

/** Keeps the previous result visible, dimmed behind a spinner when a calculation is slow. */
export function CalculationArea({
  minHeight,
  isCalculating,
  children,
}: CalculationAreaProps): ReactNode {
  const palette = usePalette();
  const isSlow = useIsSlow(isCalculating);
  return (
    <View>
      <View style={[styles.content, { minHeight }, isSlow && styles.dimmed]}>{children}</View>
      {isSlow && (
        <ActivityIndicator
          aria-label="Calculating"
          color={palette.action}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm },
  dimmed: { opacity: opacities.disabled },
});
