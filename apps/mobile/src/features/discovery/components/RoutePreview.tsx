import type { Route } from '@fernmile/contracts';
import { type ReactNode, useEffect, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { AppIconButton, AppText, ElevationChart, QueryStatus } from '../../../shared/components';
import { createThemedStyles, radii, shadows, spacing } from '../../../shared/design';
import { formatMakerName } from '../../../shared/format';
import type { RouteReference } from '../../../shared/navigator';
import { useRouteData } from '../../routes';
import { RouteResultCard } from './RouteResultList';

const CHART_HEIGHT = 64;

interface RoutePreviewProps {
  /** Several when they share a trailhead. */
  references: RouteReference[];
  /** Receives the route whose line the map should show. */
  onRouteChange: (route: Route | undefined) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  onClose: () => void;
}

/** Takes the sheet's place while a pin is selected. */
export function RoutePreview({
  references,
  onRouteChange,
  onLayout,
  onClose,
}: RoutePreviewProps): ReactNode {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const { route, query } = useRouteData(references[index]);
  useEffect(() => {
    onRouteChange(route);
    return () => onRouteChange(undefined);
  }, [route, onRouteChange]);

  const hasSeveralRoutes = references.length > 1;
  const makerCaption = route && `By ${formatMakerName(route.makerName)}`;
  return (
    <View testID="route-preview" onLayout={onLayout} style={styles.panel}>
      <View style={styles.header}>
        <AppText
          variant="label"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          aria-live="polite"
          style={styles.caption}
        >
          {hasSeveralRoutes ? `${index + 1} of ${references.length} from this start` : makerCaption}
        </AppText>
        {hasSeveralRoutes && (
          <>
            <AppIconButton
              icon="chevron-left"
              accessibilityLabel="Previous route"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <AppIconButton
              icon="chevron-right"
              accessibilityLabel="Next route"
              isDisabled={index === references.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
        <AppIconButton icon="close" accessibilityLabel="Close preview" onPress={onClose} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {route ? (
          <RouteResultCard
            route={{ ...route, shareToken: references[index].shareToken }}
            footer={
              route.ascentM !== null && (
                <View style={styles.chart}>
                  <ElevationChart geometry={route.geometry} height={CHART_HEIGHT} />
                </View>
              )
            }
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '55%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surface,
    ...shadows.overlay,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  caption: { flex: 1 },
  // About the height of the card, so that the panel does not jump when the route arrives.
  content: { minHeight: 120, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  chart: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
}));
