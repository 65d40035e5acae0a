import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, radii, type Tone, TONE_COLORS, usePalette } from '../design';
import { Icon } from './Icon';

const ICON_SHARE = 0.55;

interface IconTileProps {
  icon: IconName;
  size: number;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({
  icon,
  size,
  tone = 'action',
  isRound = false,
}: IconTileProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = usePalette()[background];
  const borderRadius = isRound ? radii.pill : Math.min(radii.card, size / 4);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * ICON_SHARE)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
