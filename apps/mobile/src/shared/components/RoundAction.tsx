import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IconName, spacing, type Tone } from '../design';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RoundActionProps {
  icon: IconName;
  label: string;
  /** A second line, such as a size. */
  detail?: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  tone?: Tone;
  onPress: () => void;
}

/** An icon in a circle above its caption. Several share a row. */
export function RoundAction({
  icon,
  label,
  detail,
  accessibilityLabel = label,
  tone,
  onPress,
}: RoundActionProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.action}>
      <IconTile icon={icon} size={48} tone={tone} isRound />
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: 56, alignItems: 'center', paddingHorizontal: 2 },
  label: { marginTop: spacing.xs },
});
