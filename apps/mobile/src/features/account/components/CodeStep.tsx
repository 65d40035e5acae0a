import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
  type User,
  verifyRequestSchema,
} from '@fernmile/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  AppButton,
  ButtonRow,
  FormIntroduction,
  FormScreen,
  FormTextField,
  Notice,
} from '../../../shared/components';
import { useDependencies } from '../../../shared/ports';
import { useAccountService } from '../services/accountService';
import { getSignInErrorMessage } from '../services/signInMessages';

interface CodeStepProps {
  email: string;
  onVerified: (user: User) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps): ReactNode {
  const accountService = useAccountService();
  const { clipboard } = useDependencies();
  const form = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });
  const verification = useMutation({
    mutationFn: (code: string) => accountService.verifyCode(email, code),
  });
  const codeRequest = useMutation({ mutationFn: () => accountService.requestCode(email) });

  function submitCode(): void {
    if (verification.isPending) return;
    codeRequest.reset();
    void form.handleSubmit(({ code }) => verification.mutate(code, { onSuccess: onVerified }))();
  }

  function submitIfComplete(text: string): void {
    if (signInCodeSchema.safeParse(text).success) submitCode();
  }

  async function pasteCode(): Promise<void> {
    form.setValue('code', (await clipboard.readText()).trim());
    submitCode();
  }

  function resendCode(): void {
    verification.reset();
    form.reset();
    codeRequest.mutate();
  }

  const error = verification.error ?? codeRequest.error;
  return (
    <FormScreen
      title="Sign in"
      footer={
        <AppButton
          label="Continue"
          isLarge
          isPending={verification.isPending}
          onPress={submitCode}
        />
      }
    >
      <FormIntroduction
        icon="email-check-outline"
        title="Check your email"
        explanation={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={styles.code}
        onChangeText={submitIfComplete}
        onSubmitEditing={submitCode}
      />
      {error && <Notice tone="error" message={getSignInErrorMessage(error)} />}
      {codeRequest.isSuccess && <Notice tone="action" message="A new code is on its way." />}
      <ButtonRow
        buttons={[
          {
            label: 'Paste code',
            icon: 'content-paste',
            variant: 'outlined',
            onPress: () => void pasteCode(),
          },
          {
            label: 'Resend code',
            icon: 'refresh',
            variant: 'outlined',
            isPending: codeRequest.isPending,
            onPress: resendCode,
          },
        ]}
      />
      <AppButton label="Use another address" variant="text" onPress={onChangeEmail} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, fontWeight: '700', letterSpacing: 6, textAlign: 'center' },
});
