import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../design';
import { Overlay } from './Overlay';

interface AppDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
  /** Buttons that stay visible while long content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A centered card over a scrim. */
export function AppDialog({ isVisible, onDismiss, footer, children }: AppDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay
      testID="dialog"
      visible={isVisible}
      onDismiss={onDismiss}
      contentContainerStyle={styles.card}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 360,
    maxHeight: '90%',
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  footer: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  content: { gap: spacing.md, padding: spacing.xxl },
}));
