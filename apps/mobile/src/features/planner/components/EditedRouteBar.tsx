import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { isUnavailableError } from '../../../shared/api';
import { AppButton, AppText, Icon } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { useRouteData } from '../../routes';
import { clearPlan } from '../services/plan';
import { usePlannerService } from '../services/plannerService';
import { BAR_HEIGHT } from './PlanOptionsBar';

const MAX_FONT_SCALE = 1.3;

export function EditedRouteBar({ routeId }: { routeId: string }): ReactNode {
  const styles = useStyles();
  const { editPlan, historyStore } = usePlannerService();
  const { route, query } = useRouteData({ routeId });

  // After the route is deleted, its plan can still be saved as a new route. That is no undo step.
  const isDeleted = isUnavailableError(query.error);
  useEffect(() => {
    if (!isDeleted) return;
    historyStore.setState(({ plan }) => ({ plan: { ...plan, editedRouteId: null } }));
  }, [isDeleted, historyStore]);

  return (
    <View style={styles.bar}>
      <Icon name="pencil-outline" size={20} color="textMuted" />
      <View accessible style={styles.text}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Editing {route?.title ?? 'a saved route'}
        </AppText>
        {route?.waypoints.length === 0 && (
          <AppText variant="caption" color="caution" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            The line may change
          </AppText>
        )}
      </View>
      <AppButton label="Cancel" variant="text" onPress={() => editPlan(clearPlan)} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BAR_HEIGHT,
    paddingLeft: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.control,
  },
  text: { flex: 1, marginLeft: spacing.sm },
}));
