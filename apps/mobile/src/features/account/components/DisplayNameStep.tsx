import { updateUserRequestSchema } from '@fernmile/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../shared/api';
import {
  AppButton,
  FormIntroduction,
  FormScreen,
  FormTextField,
  Notice,
} from '../../../shared/components';
import { useCurrentUser } from '../../../shared/hooks';
import { useAccountService } from '../services/accountService';

const formSchema = updateUserRequestSchema.pick({ displayName: true }).required();

interface DisplayNameStepProps {
  title: string;
  onSaved: () => void;
}

export function DisplayNameStep({ title, onSaved }: DisplayNameStepProps): ReactNode {
  const accountService = useAccountService();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const update = useMutation({
    mutationFn: (displayName: string) => accountService.changeDisplayName(displayName),
  });

  function submitName(): void {
    void form.handleSubmit(({ displayName }) =>
      update.mutate(displayName, { onSuccess: onSaved }),
    )();
  }

  return (
    <FormScreen
      title={title}
      footer={
        <AppButton label="Save name" isLarge isPending={update.isPending} onPress={submitName} />
      }
    >
      <FormIntroduction
        icon="account-outline"
        title="What should we call you?"
        explanation="This name appears on routes that you share or publish. Nobody sees your email address."
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Display name"
        autoFocus
        autoCapitalize="words"
        autoComplete="nickname"
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      {update.isError && <Notice tone="error" message={getErrorMessage(update.error)} />}
    </FormScreen>
  );
}
