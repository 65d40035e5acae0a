import type { Hazard, Units } from '@fernmile/contracts';
import { type ReactNode, useState } from 'react';

import { AppButton, SectionCard } from '../../../shared/components';
import { HAZARD_ICONS } from '../../../shared/design';
import { formatDistance, HAZARD_LABELS } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { AlongRouteRow } from './AlongRouteRow';

const COLLAPSED_ROW_COUNT = 4;
const MIN_SHOWN_LENGTH_M = 10;

function describeHazard({ type, lengthM, season, closedTimes }: Hazard, units: Units): string {
  return [
    HAZARD_LABELS[type],
    lengthM >= MIN_SHOWN_LENGTH_M && formatDistance(lengthM, units),
    season && `season: ${season}`,
    closedTimes && `no access: ${closedTimes}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function HazardSection({ hazards }: { hazards: Hazard[] }): ReactNode {
  const units = usePreference('units');
  const [isExpanded, setIsExpanded] = useState(false);
  if (hazards.length === 0) return null;
  const shownHazards = isExpanded ? hazards : hazards.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <SectionCard title="Take care">
      {shownHazards.map((hazard, index) => (
        <AlongRouteRow
          key={index}
          icon={HAZARD_ICONS[hazard.type]}
          tone="caution"
          text={describeHazard(hazard, units)}
          atDistanceM={hazard.atDistanceM}
        />
      ))}
      {shownHazards.length < hazards.length && (
        <AppButton
          label={`Show all ${hazards.length}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}
