import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createThemedStyles, radii, spacing } from '../design';

interface AppDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A centered card over a scrim. Android's back button dismisses it. */
export function AppDialog({ isVisible, onDismiss, children }: AppDialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.card}
      >
        <ScrollView testID="dialog" bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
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
  content: { gap: spacing.md, padding: spacing.xxl },
}));
