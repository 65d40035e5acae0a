import { estimateRemainingS } from '@fernmile/guidance-engine';
import type { ReactNode } from 'react';

import { formatDistance, formatDuration, formatSpeed, UNKNOWN_VALUE } from '../../../shared/format';
import { usePreference } from '../../../shared/hooks';
import { useDependencies } from '../../../shared/ports';
import { useGuidanceSession, useGuidanceState } from '../hooks/useGuidanceSession';
import { FigureRow } from './FigureRow';

const CLOCK_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

export function TripFigures(): ReactNode {
  const units = usePreference('units');
  const { clock } = useDependencies();
  const { guidanceRoute } = useGuidanceSession().plan;
  const trip = useGuidanceState((state) => state.trip);
  const speedMps = useGuidanceState(({ location, signal }) =>
    signal?.isWeak ? undefined : location?.speedMps,
  );
  const remainingS = estimateRemainingS(guidanceRoute, trip);
  const arrivalTime = CLOCK_TIME_FORMAT.format(clock.getTimestampMs() + remainingS * 1000);
  return (
    <FigureRow
      figures={[
        {
          caption: 'Speed',
          value: speedMps === undefined ? UNKNOWN_VALUE : formatSpeed(speedMps, units),
        },
        { caption: 'Remaining', value: formatDistance(trip.finishM - trip.progressM, units) },
        { caption: `Arrive ${arrivalTime}`, value: formatDuration(remainingS) },
      ]}
    />
  );
}
