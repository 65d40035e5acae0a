import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, type IconName, radii, usePalette } from '../design';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface AppIconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorRole;
  fillColor?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppIconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  fillColor,
  isDisabled,
  style,
}: AppIconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, fillColor && { backgroundColor: palette[fillColor] }, style]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
