import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type IconName, spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  icon?: IconName;
  /** Shown at the right edge. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row of a menu or a settings group. Its container supplies the horizontal padding. */
export function ListRow({
  title,
  description,
  icon,
  accessory,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {icon && <Icon name={icon} size={24} color={isDestructive ? 'error' : 'textMuted'} />}
      <View style={styles.text}>
        <AppText variant="bodyLarge" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && <AppText color="textMuted">{description}</AppText>}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
