import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode, isUnavailableError } from '../api';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  if (isUnavailableError(error)) {
    return (
      <EmptyState
        icon="link-variant-off"
        tone="neutral"
        title="No longer available"
        hint="It was deleted, or its maker stopped sharing it."
      />
    );
  }
  const action = { label: 'Try again', onPress: onRetry };
  if (hasErrorCode(error, 'unreachable')) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="caution"
        title="No connection"
        hint="Check your network. Downloaded routes still work."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="That didn’t load"
      hint={getErrorMessage(error)}
      action={action}
    />
  );
}
