import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AppButtonProps, AppIconButton, AppText, ButtonRow } from '../../../shared/components';
import { spacing } from '../../../shared/design';

/** The same for the summary and every prompt, so that the map does not shift between them. */
export const PANEL_CONTENT_HEIGHT = 116;
const MAX_FONT_SCALE = 1.3;

interface PanelPromptProps {
  title: string;
  message: string;
  isError?: boolean;
  buttons: AppButtonProps[];
  onClose?: () => void;
}

/** A question or message in the bottom panel, where it covers no part of the plan. */
export function PanelPrompt({
  title,
  message,
  isError,
  buttons,
  onClose,
}: PanelPromptProps): ReactNode {
  return (
    <View style={styles.prompt}>
      <View style={styles.header}>
        <View accessible role={isError ? 'alert' : 'status'} aria-live="polite" style={styles.text}>
          <AppText
            variant="title"
            color={isError ? 'error' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        </View>
        {onClose && (
          <AppIconButton
            icon="close"
            accessibilityLabel="Deselect"
            fillColor="surfaceMuted"
            onPress={onClose}
          />
        )}
      </View>
      <ButtonRow buttons={buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    minHeight: PANEL_CONTENT_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
});
