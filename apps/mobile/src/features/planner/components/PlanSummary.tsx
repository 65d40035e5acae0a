import type { RouteDraft } from '@fernmile/contracts';
import type { ReactNode } from 'react';

import { ElevationChart, StatisticsRow } from '../../../shared/components';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  UNKNOWN_VALUE,
} from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import type { PlanSelection } from '../hooks/usePlanSelection';

const CHART_HEIGHT = 66;

interface PlanSummaryProps {
  draft: RouteDraft | null;
  selection: PlanSelection | null;
  onSelect: (selection: PlanSelection) => void;
}

export function PlanSummary({ draft, selection, onSelect }: PlanSummaryProps): ReactNode {
  const units = usePreference('units');
  const statistics = [
    { label: 'Distance', value: draft ? formatDistance(draft.distanceM, units) : UNKNOWN_VALUE },
    { label: 'Time', value: draft ? formatDuration(draft.durationS) : UNKNOWN_VALUE },
    { label: 'Ascent', value: formatElevation(draft?.ascentM ?? null, units) },
    { label: 'Descent', value: formatElevation(draft?.descentM ?? null, units) },
  ];

  return (
    <>
      <StatisticsRow statistics={statistics} />
      {draft && (
        <ElevationChart
          geometry={draft.geometry}
          height={CHART_HEIGHT}
          positionM={selection?.kind === 'profile' ? selection.distanceM : undefined}
          onScrub={(distanceM) => onSelect({ kind: 'profile', distanceM })}
        />
      )}
    </>
  );
}
