import { useCallback, useEffect, useState } from 'react';

import { type LocationAccess, useDependencies } from '../../../shared/ports';

interface LocationAccessControl {
  /** `null` until it is known. */
  access: LocationAccess | null;
  requestAccess: () => void;
}

/** Asks a user who was never asked, and checks again when they return from the system settings. */
export function useLocationAccess(): LocationAccessControl {
  const { locationSource, appLifecycle } = useDependencies();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  const storeAccess = useCallback((result: Promise<LocationAccess>) => {
    result.then(setAccess, () => setAccess('denied'));
  }, []);

  useEffect(() => {
    storeAccess(
      locationSource
        .getAccess()
        .then((current) => (current === 'undetermined' ? locationSource.requestAccess() : current)),
    );
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) storeAccess(locationSource.getAccess());
    });
  }, [locationSource, appLifecycle, storeAccess]);

  return { access, requestAccess: () => storeAccess(locationSource.requestAccess()) };
}
