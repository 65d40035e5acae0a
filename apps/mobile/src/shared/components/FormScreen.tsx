import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../design';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps {
  title: string;
  /** The main buttons, which stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page sheet: a header with a close button, scrolling content and a fixed footer. */
export function FormScreen({ title, footer, children }: FormScreenProps): ReactNode {
  const styles = useStyles();
  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader title={title} variant="close" />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.xl,
    padding: spacing.gutter,
  },
}));
