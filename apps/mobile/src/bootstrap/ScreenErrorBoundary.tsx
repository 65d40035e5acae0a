import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState, FormScreen } from '../shared/components';

function ScreenFailure({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FormScreen title="Fernmile">
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </FormScreen>
  );
}

/** Confines a rendering error to its screen, so that running guidance continues. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}
