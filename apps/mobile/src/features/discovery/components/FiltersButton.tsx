import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { useRouteFilters } from '../hooks/useDiscoveryState';
import { countActiveFilters } from '../services/routeFilters';

export function FiltersButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const activeCount = countActiveFilters(useRouteFilters());
  return (
    <Touchable
      aria-label={activeCount > 0 ? `Filters, ${activeCount} active` : 'Filters'}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name="tune-variant" size={18} color="onFill" />
        <AppText variant="label" color="onFill" maxFontSizeMultiplier={1.5}>
          Filters
        </AppText>
        {activeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="caption"
              color="action"
              maxFontSizeMultiplier={1.2}
              style={styles.count}
            >
              {activeCount}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: palette.action,
    ...shadows.card,
  },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.onFill,
  },
  count: { fontWeight: '700' },
}));
