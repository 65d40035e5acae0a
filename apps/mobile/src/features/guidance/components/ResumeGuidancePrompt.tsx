import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppDialog, AppText, ButtonRow } from '../../../shared/components';
import { formatDistance } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';
import { useGuidanceService } from '../hooks/useGuidanceService';

/** Offers to continue a trip that the app was closed during. Only Discard deletes it. */
export function ResumeGuidancePrompt(): ReactNode {
  const service = useGuidanceService();
  const navigation = useRootNavigation();
  const units = usePreference('units');
  const interruptedTrip = useStore(service.store, (state) => state.interruptedTrip);
  const [isAnswered, setIsAnswered] = useState(false);

  useEffect(() => {
    // Android unmounts an app that is swiped away and ends its location service, but keeps its process.
    const interruptGuidance = (): void => void service.interruptGuidance();
    interruptGuidance();
    return interruptGuidance;
  }, [service]);

  if (!interruptedTrip || isAnswered) return null;
  const { route, shareToken } = interruptedTrip.request;
  const { finishM, progressM } = interruptedTrip.progress.trip;

  function resumeTrip(): void {
    setIsAnswered(true);
    navigation.navigate('Navigation', { routeId: route.id, shareToken, isResumed: true });
  }

  return (
    <AppDialog
      isVisible
      // A stray tap must not hide the only way to resume.
      onDismiss={() => undefined}
      footer={
        <ButtonRow
          buttons={[
            {
              label: 'Discard',
              variant: 'neutral',
              onPress: () => void service.discardInterruptedTrip(),
            },
            { label: 'Resume', onPress: resumeTrip },
          ]}
        />
      }
    >
      <AppText variant="title" role="heading">
        Resume navigation?
      </AppText>
      <AppText variant="bodyLarge" color="textMuted">
        You had {formatDistance(finishM - progressM, units)} to go on “{route.title}”.
      </AppText>
    </AppDialog>
  );
}
