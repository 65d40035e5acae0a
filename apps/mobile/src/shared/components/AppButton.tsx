import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import { type ColorRole, type IconName, radii, sizes, typography, usePalette } from '../design';
import { useIsSlow } from '../hooks';

/** Paper keeps a label on one line, so a larger scale would cut it off. */
const MAX_FONT_SCALE = 1.4;

interface ButtonAppearance {
  mode: 'contained' | 'outlined' | 'text';
  textColor: ColorRole;
  fillColor?: ColorRole;
}

const APPEARANCES = {
  primary: { mode: 'contained', textColor: 'onFill', fillColor: 'action' },
  selection: { mode: 'contained', textColor: 'onFill', fillColor: 'selection' },
  destructive: { mode: 'contained', textColor: 'onFill', fillColor: 'error' },
  neutral: { mode: 'contained', textColor: 'text', fillColor: 'surfaceMuted' },
  destructiveTint: { mode: 'contained', textColor: 'error', fillColor: 'errorTint' },
  outlined: { mode: 'outlined', textColor: 'action' },
  text: { mode: 'text', textColor: 'action' },
} satisfies Record<string, ButtonAppearance>;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** The screen's main action is taller. */
  isLarge?: boolean;
  /** Ignores presses, and shows a spinner once the wait is noticeable. */
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  isPending = false,
  isDisabled = false,
  style,
}: AppButtonProps): ReactNode {
  const palette = usePalette();
  const isSlow = useIsSlow(isPending);
  const { mode, textColor, fillColor }: ButtonAppearance = APPEARANCES[variant];
  return (
    <Button
      mode={mode}
      compact
      icon={icon}
      loading={isSlow}
      disabled={isDisabled}
      onPress={() => {
        if (!isPending) onPress();
      }}
      accessibilityLabel={label}
      textColor={palette[textColor]}
      buttonColor={fillColor && palette[fillColor]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={[styles.content, isLarge && styles.largeContent]}
      labelStyle={typography.subtitle}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  content: { minHeight: sizes.touchTarget, paddingHorizontal: 8 },
  largeContent: { minHeight: sizes.mainButton },
});
