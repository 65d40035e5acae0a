import type { ReactNode } from 'react';

import { useAppContext } from '../../../shared/appContext';
import { EmptyState } from '../../../shared/components';
import type { IconName } from '../../../shared/design';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  hint: string;
}

/** What a signed-out user sees in place of a members' screen. */
export function SignInPrompt({ icon, title, hint }: SignInPromptProps): ReactNode {
  const { sessionStore } = useAppContext();
  return (
    <EmptyState
      icon={icon}
      title={title}
      hint={hint}
      action={{
        label: 'Sign in',
        onPress: () => void sessionStore.getState().requestSignIn(title),
      }}
    />
  );
}
