import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '../../../shared/components';
import { ACTIVITY_ICONS, createThemedStyles, radii, spacing } from '../../../shared/design';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';

export function TripProgressBar(): ReactNode {
  const styles = useStyles();
  const { route, guidanceRoute } = useGuidanceSession().plan;
  const percent = useGuidanceState(({ trip }) => {
    const remainingRatio = (trip.finishM - trip.progressM) / guidanceRoute.lengthM;
    return Math.max(0, Math.floor(100 * (1 - remainingRatio)));
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Progress on ${route.title}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <Icon name={ACTIVITY_ICONS[route.activity]} size={20} color="selection" />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="label" color="textMuted" allowFontScaling={false} style={styles.percent}>
        {percent}%
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: palette.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: palette.selection },
  percent: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
