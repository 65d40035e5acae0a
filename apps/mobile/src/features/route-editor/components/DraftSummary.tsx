import type { RouteSection, Units } from '@fernmile/contracts';
import type { ReactNode } from 'react';

import { Notice, StatisticsRow } from '../../../shared/components';
import { ACTIVITY_ICONS } from '../../../shared/design';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatElevation,
} from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import type { EditorDraft } from '../../../shared/navigator';

const MAX_LISTED_GAP_COUNT = 8;

function describeGaps(gaps: RouteSection[], units: Units): string {
  const lines = gaps
    .slice(0, MAX_LISTED_GAP_COUNT)
    .map(
      (gap) =>
        `• ${formatDistance(gap.lengthM, units)} long, at ${formatDistance(gap.atDistanceM, units)}`,
    );
  if (gaps.length > lines.length) lines.push(`• and ${gaps.length - lines.length} more`);
  return [
    `The file has ${formatCount(gaps.length, 'gap')}, joined in a straight line:`,
    ...lines,
  ].join('\n');
}

export function DraftSummary({
  draft: { activity, details, gaps = [] },
}: {
  draft: EditorDraft;
}): ReactNode {
  const units = usePreference('units');
  return (
    <>
      <StatisticsRow
        statistics={[
          {
            label: 'Distance',
            value: formatDistance(details.distanceM, units),
            icon: ACTIVITY_ICONS[activity],
          },
          { label: 'Time', value: formatDuration(details.durationS), icon: 'clock-outline' },
          {
            label: 'Ascent',
            value: formatElevation(details.ascentM, units),
            icon: 'arrow-top-right',
          },
        ]}
      />
      {gaps.length > 0 && <Notice message={describeGaps(gaps, units)} />}
    </>
  );
}
