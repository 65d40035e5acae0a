import type { ReactNode } from 'react';

import { type ErrorMessages, getErrorMessage, hasErrorCode } from '../../../shared/api';
import { Notice } from '../../../shared/components';

const ERROR_MESSAGES: ErrorMessages = {
  outside_coverage: 'Fernmile has not mapped this area yet. Tap the map to start elsewhere.',
  no_way_nearby: 'The start is more than 1 km from a suitable path. Tap the map to move it.',
  no_round_trip: 'No good loop of this length starts here. Try another distance or start.',
};

interface RoundTripStatusProps {
  hasStart: boolean;
  error: unknown;
  onRetry: () => void;
}

/** Shown while there are no loops to choose from. */
export function RoundTripStatus({ hasStart, error, onRetry }: RoundTripStatusProps): ReactNode {
  if (!hasStart) {
    return (
      <Notice tone="neutral" icon="gesture-tap" message="Tap the map to choose where to start." />
    );
  }
  if (!error) return null;
  if (hasErrorCode(error, 'outside_coverage', 'no_way_nearby', 'no_round_trip')) {
    return <Notice message={getErrorMessage(error, ERROR_MESSAGES)} />;
  }
  return (
    <Notice
      tone="error"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
