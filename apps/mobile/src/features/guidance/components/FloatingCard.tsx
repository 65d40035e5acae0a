import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';

export function FloatingCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
}));
