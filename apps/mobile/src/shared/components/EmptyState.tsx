import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, spacing, type Tone } from '../design';
import { AppButton, type AppButtonProps } from './AppButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  /** What to do next. */
  action?: AppButtonProps;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'action',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={72} tone={tone} isRound />
      <AppText variant="subtitle" isCentered style={styles.title}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="textMuted" isCentered>
          {hint}
        </AppText>
      )}
      {action && <AppButton style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  button: { minWidth: 150, marginTop: spacing.md },
});
