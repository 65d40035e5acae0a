import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorRole, typography, usePalette } from '../design';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      style={[typography[variant], { color: palette[color], textAlign }, style]}
      {...textProps}
    />
  );
}
