import { ACTIVITIES, type Activity } from '@fernmile/contracts';
import type { ReactNode } from 'react';

import { ChoiceChip } from '../../../shared/components';
import { ACTIVITY_ICONS } from '../../../shared/design';
import { ACTIVITY_LABELS } from '../../../shared/format';
import { toggleValue } from '../services/routeFilters';

interface ActivityChipsProps {
  selectedActivities: Activity[];
  onChange: (activities: Activity[]) => void;
  isFloating?: boolean;
}

/** The parent lays the chips out. */
export function ActivityChips({
  selectedActivities,
  onChange,
  isFloating,
}: ActivityChipsProps): ReactNode {
  return ACTIVITIES.map((activity) => (
    <ChoiceChip
      key={activity}
      label={ACTIVITY_LABELS[activity]}
      icon={ACTIVITY_ICONS[activity]}
      isSelected={selectedActivities.includes(activity)}
      isFloating={isFloating}
      onPress={() => onChange(toggleValue(selectedActivities, activity))}
    />
  ));
}
