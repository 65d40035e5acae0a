import type { User } from '@fernmile/contracts';
import { type ReactNode, useEffect, useState } from 'react';

import { useAppContext } from '../../../shared/appContext';
import type { RootScreenProps } from '../../../shared/navigator';
import { CodeStep } from '../components/CodeStep';
import { DisplayNameStep } from '../components/DisplayNameStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactNode {
  const { sessionStore } = useAppContext();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const [email, setEmail] = useState('');

  useEffect(() => {
    sessionStore.setState({ isSignInScreenShown: true });
    // However the screen closes, the actions that wait for it resume, signed in or not.
    return sessionStore.getState().completeSignInRequest;
  }, [sessionStore]);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function handleVerified(user: User): void {
    if (user.displayName === '') setStep('name');
    else navigation.goBack();
  }

  switch (step) {
    case 'email':
      return (
        <EmailStep reason={route.params.reason} initialEmail={email} onCodeSent={handleCodeSent} />
      );
    case 'code':
      return (
        <CodeStep
          email={email}
          onVerified={handleVerified}
          onChangeEmail={() => setStep('email')}
        />
      );
    case 'name':
      return <DisplayNameStep title="Welcome" onSaved={() => navigation.goBack()} />;
  }
}
