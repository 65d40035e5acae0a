import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../shared/components';
import { createThemedStyles, radii, spacing } from '../../../shared/design';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.captions}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText color="textMuted">{`${percent}%`}</AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.fill, percent === 100 && styles.completeFill, { width: `${percent}%` }]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: spacing.xs },
  captions: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: palette.divider },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: palette.selection },
  completeFill: { backgroundColor: palette.action },
}));
