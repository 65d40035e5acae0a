import { ACTIVITIES, type Activity, isWaterActivity, type RouteDraft } from '@fernmile/contracts';
import { type LatLon, toPosition } from '@fernmile/geometry';
import { type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';

import { ButtonRow, ScreenHeader } from '../../../shared/components';
import { usePreference } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import { ActivityButton } from '../components/ActivityButton';
import { BottomPanel } from '../components/BottomPanel';
import { CalculationArea } from '../components/CalculationArea';
import { DistancePicker } from '../components/DistancePicker';
import { LoopOptions } from '../components/LoopOptions';
import { RoundTripMap } from '../components/RoundTripMap';
import { RoundTripStatus } from '../components/RoundTripStatus';
import { PLANNING_ZOOM, useDiscoverView } from '../hooks/usePlannerCamera';
import { useRoundTrips } from '../hooks/useRoundTrips';
import { EMPTY_PLAN, splitVisitedWaypoints } from '../services/plan';
import { usePlan, usePlannerService } from '../services/plannerService';
import { getDistanceChoices } from '../services/roundTripDistances';

const LAND_ACTIVITIES = ACTIVITIES.filter((activity) => !isWaterActivity(activity));
const NO_LOOPS: RouteDraft[] = [];
const DISTANCE_DEBOUNCE_MS = 250;
const OPTIONS_HEIGHT = 76;

export function RoundTripScreen({ navigation, route }: RootScreenProps<'RoundTrip'>): ReactNode {
  const insets = useSafeAreaInsets();
  const units = usePreference('units');
  const discoverView = useDiscoverView();
  const { proposalStore } = usePlannerService();
  const plannedActivity = usePlan().activity;
  const { start: initialStart, activity: initialActivity = plannedActivity } = route.params ?? {};

  function getDefaultOptions(activity: Activity): { activity: Activity; distanceIndex: number } {
    return { activity, distanceIndex: getDistanceChoices(activity, units).defaultIndex };
  }

  const [start, setStart] = useState<LatLon | null>(initialStart ?? null);
  const [{ activity, distanceIndex }, setOptions] = useState(
    getDefaultOptions(isWaterActivity(initialActivity) ? EMPTY_PLAN.activity : initialActivity),
  );
  const [seed, setSeed] = useState(0);
  const [chosenLoop, setChosenLoop] = useState<RouteDraft | null>(null);

  const { distancesM } = getDistanceChoices(activity, units);
  const [distanceM] = useDebounce(distancesM[distanceIndex], DISTANCE_DEBOUNCE_MS);
  const isDistanceSettled = distanceM === distancesM[distanceIndex];
  const query = useRoundTrips(
    start && isDistanceSettled ? { activity, start, distanceM, seed } : null,
  );
  const loops = query.data ?? NO_LOOPS;
  const selectedLoop = loops.find((loop) => loop === chosenLoop) ?? loops.at(0);

  function openInPlanner(): void {
    if (!selectedLoop) return;
    const proposedPlan = {
      ...EMPTY_PLAN,
      activity,
      ...splitVisitedWaypoints(selectedLoop.waypoints),
    };
    proposalStore.setState({ proposedPlan });
    navigation.popTo('Tabs', { screen: 'Plan' });
  }

  return (
    <>
      <ScreenHeader title="Round trip" variant="back" />
      <RoundTripMap
        initialView={
          initialStart ? { center: toPosition(initialStart), zoom: PLANNING_ZOOM } : discoverView
        }
        start={start}
        loops={loops}
        selectedLoop={selectedLoop}
        onMoveStart={setStart}
        onSelectLoop={setChosenLoop}
      />
      <BottomPanel bottomInset={insets.bottom}>
        <DistancePicker
          distancesM={distancesM}
          selectedIndex={distanceIndex}
          onSelect={(index) => setOptions({ activity, distanceIndex: index })}
        >
          <ActivityButton
            activities={LAND_ACTIVITIES}
            activity={activity}
            onSelect={(selectedActivity) => setOptions(getDefaultOptions(selectedActivity))}
          />
        </DistancePicker>
        <CalculationArea minHeight={OPTIONS_HEIGHT} isCalculating={query.isFetching}>
          {selectedLoop ? (
            <LoopOptions loops={loops} selectedLoop={selectedLoop} onSelect={setChosenLoop} />
          ) : (
            <RoundTripStatus
              hasStart={start !== null}
              error={query.error}
              onRetry={() => void query.refetch()}
            />
          )}
        </CalculationArea>
        <ButtonRow
          buttons={[
            {
              label: 'Other loops',
              icon: 'shuffle-variant',
              variant: 'outlined',
              isLarge: true,
              isDisabled: !selectedLoop,
              onPress: () => setSeed(seed + 1),
            },
            {
              label: 'Use this loop',
              isLarge: true,
              isDisabled: !selectedLoop || query.isPlaceholderData,
              onPress: openInPlanner,
            },
          ]}
        />
      </BottomPanel>
    </>
  );
}
