import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppButton, type AppButtonProps, AppText, IconTile } from '../../../shared/components';
import { createThemedStyles, type IconName, radii, spacing } from '../../../shared/design';
import { useDiscoveryService } from '../services/discoveryService';
import { NO_FILTERS } from '../services/routeFilters';

interface ListPromptProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: AppButtonProps;
}

/** An empty state that is low enough to fit the half-open sheet of a small phone. */
export function ListPrompt({ icon, title, hint, action }: ListPromptProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} size={48} isRound />
        <View style={styles.text}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText color="textMuted">{hint}</AppText>
        </View>
      </View>
      {action && <AppButton {...action} />}
    </View>
  );
}

export function ClearFiltersPrompt({ hint }: { hint: string }): ReactNode {
  const { searchStore } = useDiscoveryService();
  return (
    <ListPrompt
      icon="filter-off-outline"
      title="No routes match your filters"
      hint={hint}
      action={{
        label: 'Clear filters',
        variant: 'outlined',
        onPress: () => searchStore.setState({ filters: NO_FILTERS }),
      }}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
}));
