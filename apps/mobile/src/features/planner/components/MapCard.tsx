import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type AppButtonProps, AppIconButton, AppText, ButtonRow } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';

const MAX_FONT_SCALE = 1.3;

interface MapCardProps {
  title: string;
  message: string;
  isError?: boolean;
  buttons: AppButtonProps[];
  onClose?: () => void;
}

/** A question or message over the bottom of the map, which stays usable around it. */
export function MapCard({ title, message, isError, buttons, onClose }: MapCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View accessible role="alert" aria-live="polite" style={styles.text}>
          <AppText
            variant="subtitle"
            color={isError ? 'error' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        </View>
        {onClose && <AppIconButton icon="close" accessibilityLabel="Deselect" onPress={onClose} />}
      </View>
      <ButtonRow buttons={buttons} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
}));
