import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../design';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A panel at the bottom edge, over a scrim. Text fields belong on a `FormScreen` instead. */
export function ModalSheet({ isVisible, title, onDismiss, children }: ModalSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      visible={isVisible}
      onDismiss={onDismiss}
      style={styles.wrapper}
      contentContainerStyle={styles.sheet}
    >
      <View style={styles.header}>
        <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <AppIconButton
          icon="close"
          accessibilityLabel="Close"
          fillColor="surfaceMuted"
          onPress={onDismiss}
        />
      </View>
      <ScrollView
        testID="sheet"
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    maxHeight: '90%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
