import { type ReactNode, useEffect } from 'react';

import { isUnavailableError } from '../../../shared/api';
import { Notice } from '../../../shared/components';
import { useRouteData } from '../../routes';
import { clearPlan } from '../services/plan';
import { usePlannerService } from '../services/plannerService';

const MAX_SHOWN_TITLE_LENGTH = 40;

function formatTitle(title: string): string {
  const characters = [...title];
  const isTruncated = characters.length > MAX_SHOWN_TITLE_LENGTH;
  return `“${characters.slice(0, MAX_SHOWN_TITLE_LENGTH).join('')}${isTruncated ? '…' : ''}”`;
}

export function EditedRouteNotice({ routeId }: { routeId: string }): ReactNode {
  const { editPlan, historyStore } = usePlannerService();
  const { route, query } = useRouteData({ routeId });

  // After the route is deleted, its plan can still be saved as a new route.
  const isDeleted = isUnavailableError(query.error);
  useEffect(() => {
    if (isDeleted)
      historyStore.setState(({ plan }) => ({ plan: { ...plan, editedRouteId: null } }));
  }, [isDeleted, historyStore]);

  const subject = `Editing ${route ? formatTitle(route.title) : 'a saved route'}`;
  const hasDerivedWaypoints = route?.waypoints.length === 0;
  return (
    <Notice
      tone={hasDerivedWaypoints ? 'caution' : 'selection'}
      icon="pencil-outline"
      message={
        hasDerivedWaypoints ? `${subject}. It is recalculated, so the line may change.` : subject
      }
      action={{ label: 'Cancel', onPress: () => editPlan(clearPlan) }}
    />
  );
}
