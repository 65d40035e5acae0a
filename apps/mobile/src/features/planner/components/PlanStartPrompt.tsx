import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText } from '../../../shared/components';
import { spacing } from '../../../shared/design';
import { useRootNavigation } from '../../../shared/navigator';
import type { MapViewport } from '../../../shared/ports';
import { MIN_PLANNING_ZOOM } from '../hooks/usePlannerCamera';
import { createWaypoint } from '../services/plan';
import { usePlan } from '../services/plannerService';

interface PlanStartPromptProps {
  viewport: MapViewport | null;
  onSearch: () => void;
}

/** Takes the summary's position until the plan has a line. */
export function PlanStartPrompt({ viewport, onSearch }: PlanStartPromptProps): ReactNode {
  const navigation = useRootNavigation();
  const { activity, waypoints } = usePlan();
  const start = waypoints.at(0);
  const viewCenter =
    viewport && viewport.zoom >= MIN_PLANNING_ZOOM ? createWaypoint(viewport.center) : undefined;
  return (
    <View style={styles.prompt}>
      <View aria-live="polite">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {start ? 'Where to next?' : 'Plan a route'}
        </AppText>
        <AppText color="textMuted" maxFontSizeMultiplier={1.3}>
          {start ? 'Tap the map to add a waypoint.' : 'Tap the map to set your start.'}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <AppButton
          label="Find a place"
          icon="magnify"
          variant="outlined"
          onPress={onSearch}
          style={styles.button}
        />
        <AppButton
          label="Round trip"
          icon="auto-fix"
          variant="outlined"
          onPress={() => navigation.navigate('RoundTrip', { start: start ?? viewCenter, activity })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md, paddingHorizontal: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
