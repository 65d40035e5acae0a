import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorRole, createThemedStyles, type IconName, spacing } from '../design';
import { AppText } from './AppText';
import { Icon } from './Icon';

const MAX_FONT_SCALE = 1.3;

export interface Statistic {
  label: string;
  value: string;
  icon?: IconName;
  iconColor?: ColorRole;
}

/** Figures in columns between dividers. */
export function StatisticsRow({ statistics }: { statistics: readonly Statistic[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, icon, iconColor = 'action' }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.column, index > 0 && styles.dividedColumn]}
        >
          {icon && <Icon name={icon} size={20} color={iconColor} />}
          <AppText
            variant="subtitle"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.value}
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row' },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: palette.divider },
  value: { fontWeight: '700', fontVariant: ['tabular-nums'] },
}));
