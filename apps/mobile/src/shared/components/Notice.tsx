import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, radii, spacing, type Tone, TONE_COLORS, usePalette } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  action: 'check-circle-outline',
  selection: 'information-outline',
  caution: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message, which screen readers announce when it appears. */
export function Notice({
  message,
  tone = 'caution',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[background];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} color={foreground} />
      <AppText role="alert" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.3}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
});
