import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../design';
import { AppText } from './AppText';

interface SectionCardProps {
  title?: string;
  children: ReactNode;
}

export function SectionCard({ title, children }: SectionCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title !== undefined && (
        <AppText variant="subtitle" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
}));
