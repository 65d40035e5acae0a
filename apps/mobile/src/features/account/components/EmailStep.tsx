import { codeRequestSchema } from '@fernmile/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  AppButton,
  FormIntroduction,
  FormScreen,
  FormTextField,
  Notice,
} from '../../../shared/components';
import { useAccountService } from '../services/accountService';
import { getSignInErrorMessage } from '../services/signInMessages';

interface EmailStepProps {
  reason: string;
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ reason, initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const accountService = useAccountService();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => accountService.requestCode(email),
    onSuccess: (_reply, email) => onCodeSent(email),
  });

  function submitEmail(): void {
    if (!codeRequest.isPending) void form.handleSubmit(({ email }) => codeRequest.mutate(email))();
  }

  return (
    <FormScreen
      title="Sign in"
      footer={
        <AppButton
          label="Send code"
          isLarge
          isPending={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <FormIntroduction
        icon="email-outline"
        title={reason}
        explanation="We email you a code, so there is no password. New here? This creates your free account."
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      {codeRequest.isError && (
        <Notice tone="error" message={getSignInErrorMessage(codeRequest.error)} />
      )}
    </FormScreen>
  );
}
