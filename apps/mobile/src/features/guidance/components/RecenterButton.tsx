import { RECENTER_DELAY_MS } from '@fernmile/guidance-engine';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { useDependencies } from '../../../shared/ports';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';

const COUNTDOWN_INTERVAL_MS = 200;

function Countdown({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const styles = useStyles();
  const session = useGuidanceSession();
  const { clock } = useDependencies();
  const [timestampMs, setTimestampMs] = useState(() => clock.getTimestampMs());

  useEffect(() => {
    const timer = setInterval(() => {
      setTimestampMs(clock.getTimestampMs());
      session.checkDeadlines();
    }, COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, session]);

  const remainingS = Math.ceil(Math.min(deadlineMs - timestampMs, RECENTER_DELAY_MS) / 1000);
  return (
    <View style={styles.countdown}>
      <AppText variant="label" color="selection" allowFontScaling={false} style={styles.digits}>
        {remainingS} s
      </AppText>
    </View>
  );
}

/** Shown while the user has moved the map, with the time until it follows them again. */
export function RecenterButton(): ReactNode {
  const styles = useStyles();
  const session = useGuidanceSession();
  const recenterAtMs = useGuidanceState((state) => state.recenterAtMs);
  if (recenterAtMs === null) return null;
  return (
    <Touchable aria-label="Re-center" onPress={() => session.recenterMap()} style={styles.button}>
      <Icon name="navigation" size={20} color="onFill" />
      <AppText variant="subtitle" color="onFill" maxFontSizeMultiplier={1.2}>
        Re-center
      </AppText>
      <Countdown deadlineMs={recenterAtMs} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.selection,
    ...shadows.overlay,
  },
  countdown: {
    width: 46,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.surface,
  },
  digits: { textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
