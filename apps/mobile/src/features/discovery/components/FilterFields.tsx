import { ROUTE_TAGS } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, SegmentedControl, SwitchRow } from '../../../shared/components';
import { type IconName, ROUTE_TAG_ICONS, spacing } from '../../../shared/design';
import { ROUTE_TAG_LABELS } from '../../../shared/format';
import { useCurrentUser } from '../../../shared/hooks';
import { type RouteFilters, toggleValue } from '../services/routeFilters';
import { ActivityChips } from './ActivityChips';
import { DistanceRangeField } from './DistanceRangeField';

const SCORE_LABELS: Record<string, string> = {
  0: 'Any',
  1: '1+',
  2: '2+',
  3: '3+',
  4: '4+',
  5: '5',
};

const SWITCHES = [
  { name: 'isVerifiedOnly', icon: 'check-decagram-outline', title: 'Verified only' },
  { name: 'isLoopOnly', icon: 'autorenew', title: 'Loop only' },
] as const;
const FOLLOWING_SWITCH = {
  name: 'isFollowingOnly',
  icon: 'account-heart-outline',
  title: 'Following',
  description: 'Only makers you follow',
} as const;

function FilterGroup({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.group}>
      <View style={styles.groupHeader}>
        <IconTile icon={icon} size={32} />
        <AppText variant="subtitle" role="heading" style={styles.groupTitle}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export function FilterFields({ control }: { control: Control<RouteFilters> }): ReactNode {
  const switches = useCurrentUser() ? [...SWITCHES, FOLLOWING_SWITCH] : SWITCHES;
  return (
    <>
      <FilterGroup icon="hiking" title="Activity">
        <Controller
          control={control}
          name="activities"
          render={({ field }) => (
            <View style={styles.chips}>
              <ActivityChips selectedActivities={field.value} onChange={field.onChange} />
            </View>
          )}
        />
      </FilterGroup>

      <FilterGroup icon="map-marker-distance" title="Distance">
        <Controller
          control={control}
          name="distanceRangeKm"
          render={({ field }) => (
            <DistanceRangeField rangeKm={field.value} onChange={field.onChange} />
          )}
        />
      </FilterGroup>

      <FilterGroup icon="star-outline" title="Minimum score">
        <Controller
          control={control}
          name="minScore"
          render={({ field }) => (
            <SegmentedControl
              accessibilityLabel="Minimum score"
              values={Object.keys(SCORE_LABELS)}
              labels={SCORE_LABELS}
              selectedValue={String(field.value)}
              onSelect={(score) => field.onChange(Number(score))}
            />
          )}
        />
      </FilterGroup>

      <FilterGroup icon="road-variant" title="Route features">
        <View>
          <Controller
            control={control}
            name="tags"
            render={({ field }) => (
              <>
                {ROUTE_TAGS.map((tag) => (
                  <SwitchRow
                    key={tag}
                    icon={ROUTE_TAG_ICONS[tag]}
                    title={ROUTE_TAG_LABELS[tag]}
                    isOn={field.value.includes(tag)}
                    onChange={() => field.onChange(toggleValue(field.value, tag))}
                  />
                ))}
              </>
            )}
          />
          {switches.map(({ name, ...rowProps }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <SwitchRow {...rowProps} isOn={field.value} onChange={field.onChange} />
              )}
            />
          ))}
        </View>
      </FilterGroup>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, paddingBottom: spacing.xs },
  groupHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  groupTitle: { flex: 1, fontWeight: '700' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
