import type { Instruction } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '../../../shared/components';
import { type IconName, INSTRUCTION_ICONS, spacing, type Tone } from '../../../shared/design';
import { formatDistance } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';

interface AlongRouteRowProps {
  icon: IconName;
  tone: Tone;
  text: string;
  atDistanceM: number;
}

/** Something on the route, with its distance from the start. */
export function AlongRouteRow({ icon, tone, text, atDistanceM }: AlongRouteRowProps): ReactNode {
  const units = usePreference('units');
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} size={32} tone={tone} />
      <AppText style={styles.text}>{text}</AppText>
      <AppText color="textMuted">at {formatDistance(atDistanceM, units)}</AppText>
    </View>
  );
}

export function InstructionRow({
  instruction: { type, text, atDistanceM },
}: {
  instruction: Instruction;
}): ReactNode {
  return (
    <AlongRouteRow
      icon={INSTRUCTION_ICONS[type]}
      tone="selection"
      text={text}
      atDistanceM={atDistanceM}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
