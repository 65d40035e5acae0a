import type { RouteSummary } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIconButton, AppText, Badge, RouteCard } from '../../../shared/components';
import { VISIBILITY_ICONS } from '../../../shared/design';
import { formatDate, VISIBILITY_LABELS } from '../../../shared/format';
import { useRootNavigation } from '../../../shared/navigator';
import { DeleteRouteDialog } from '../../route-editor';
import { ExportSheet } from '../../route-files';

export function OwnRouteCard({ route }: { route: RouteSummary }): ReactNode {
  const navigation = useRootNavigation();
  const [openOverlay, setOpenOverlay] = useState<'export' | 'delete' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  return (
    <>
      <RouteCard
        route={route}
        onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        footer={
          <>
            <Badge
              label={VISIBILITY_LABELS[route.visibility]}
              icon={VISIBILITY_ICONS[route.visibility]}
            />
            <AppText variant="caption" color="textMuted" style={styles.date}>
              {formatDate(route.createdAt)}
            </AppText>
            <AppIconButton
              icon="export-variant"
              color="action"
              accessibilityLabel={`Export ${route.title}`}
              onPress={() => setOpenOverlay('export')}
            />
            <AppIconButton
              icon="trash-can-outline"
              color="error"
              accessibilityLabel={`Delete ${route.title}`}
              onPress={() => setOpenOverlay('delete')}
            />
          </>
        }
      />
      {openOverlay === 'export' && <ExportSheet isVisible route={route} onDismiss={closeOverlay} />}
      {openOverlay === 'delete' && (
        <DeleteRouteDialog route={route} onDeleted={closeOverlay} onCancel={closeOverlay} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
