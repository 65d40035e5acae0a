import type { ReactNode } from 'react';

import { EmptyState, LoadingState } from '../../../shared/components';
import type { IconName } from '../../../shared/design';
import { type LocationAccess, useDependencies } from '../../../shared/ports';
import { useLocationAccess } from '../hooks/useLocationAccess';

interface AccessPrompt {
  icon: IconName;
  title: string;
  hint: string;
  /** Without a label, the button opens the system settings. */
  requestLabel?: string;
}

const REQUEST_PROMPT: AccessPrompt = {
  icon: 'map-marker-radius-outline',
  title: 'Allow location to navigate',
  hint: 'Fernmile needs your position to tell you when to turn. Your trip stays on your phone.',
  requestLabel: 'Allow location',
};

const ACCESS_PROMPTS: Record<Exclude<LocationAccess, 'precise'>, AccessPrompt> = {
  undetermined: REQUEST_PROMPT,
  denied: REQUEST_PROMPT,
  blocked: {
    icon: 'map-marker-off-outline',
    title: 'Location is off for Fernmile',
    hint: 'In Settings, allow location while you use the app. Your trip stays on your phone.',
  },
  approximate: {
    icon: 'crosshairs-question',
    title: 'Turn on precise location',
    hint: 'An approximate position can be a kilometer off, which is too far to time a turn. In Settings, turn on precise location for Fernmile.',
  },
  services_off: {
    icon: 'crosshairs-off',
    title: 'Location is off on this phone',
    hint: 'Turn on location in your phone’s settings, then come back here.',
    requestLabel: 'Try again',
  },
};

/** Renders `children` once the app has precise location access, and until then how to grant it. */
export function LocationAccessGate({ children }: { children: ReactNode }): ReactNode {
  const { appLifecycle } = useDependencies();
  const { access, requestAccess } = useLocationAccess();
  if (access === null) return <LoadingState />;
  if (access === 'precise') return children;

  const { requestLabel, ...prompt } = ACCESS_PROMPTS[access];
  const action = requestLabel
    ? { label: requestLabel, onPress: requestAccess }
    : { label: 'Open Settings', onPress: () => void appLifecycle.openSystemSettings() };
  return <EmptyState tone="selection" action={action} {...prompt} />;
}
