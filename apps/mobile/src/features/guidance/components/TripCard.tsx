import type { ReactNode } from 'react';

import { ButtonRow } from '../../../shared/components';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';
import { FloatingCard } from './FloatingCard';
import { TripFigures } from './TripFigures';
import { TripProfile } from './TripProfile';
import { TripProgressBar } from './TripProgressBar';

export function TripCard({
  showsProfile,
  onEnd,
}: {
  showsProfile: boolean;
  onEnd: () => void;
}): ReactNode {
  const session = useGuidanceSession();
  const isPaused = useGuidanceState(({ status }) => status === 'paused');
  return (
    <FloatingCard>
      <TripFigures />
      {showsProfile ? <TripProfile /> : <TripProgressBar />}
      <ButtonRow
        buttons={[
          isPaused
            ? {
                label: 'Resume',
                icon: 'play',
                variant: 'selection',
                onPress: () => session.resumeTrip(),
              }
            : {
                label: 'Pause',
                icon: 'pause',
                variant: 'neutral',
                onPress: () => session.pauseTrip(),
              },
          { label: 'End', icon: 'stop', variant: 'destructiveTint', onPress: onEnd },
        ]}
      />
    </FloatingCard>
  );
}
