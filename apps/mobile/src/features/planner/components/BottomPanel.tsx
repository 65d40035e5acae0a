import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';

/** The panel's rounded corners cover this much of the map above it. */
export const PANEL_OVERLAP = radii.sheet;

interface BottomPanelProps {
  bottomInset?: number;
  children: ReactNode;
}

export function BottomPanel({ bottomInset = 0, children }: BottomPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, { paddingBottom: bottomInset + spacing.sm }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: spacing.sm,
    marginTop: -PANEL_OVERLAP,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
}));
