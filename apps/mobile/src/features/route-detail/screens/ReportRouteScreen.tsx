import {
  REPORT_REASONS,
  type ReportReason,
  type ReportRequest,
  reportRequestSchema,
} from '@fernmile/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../shared/api';
import {
  AppButton,
  ChoiceList,
  FormIntroduction,
  FormScreen,
  FormTextField,
  Notice,
  UnsavedChangesGuard,
} from '../../../shared/components';
import { useApiClient, useShowToast } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';

const REASON_LABELS: Record<ReportReason, string> = {
  dangerous: 'It is dangerous',
  no_access: 'It uses closed or private paths',
  offensive: 'Its text is offensive',
  spam: 'It is spam',
  other: 'Something else',
};
const REASON_CHOICES = REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

export function ReportRouteScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ReportRoute'>): ReactNode {
  const apiClient = useApiClient();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(reportRequestSchema),
    defaultValues: { comment: '' },
  });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });
  const report = useMutation({
    mutationFn: (body: ReportRequest) =>
      apiClient.sendRequest('POST', `/routes/${params.routeId}/reports`, {
        query: { shareToken: params.shareToken },
        body,
      }),
    onSuccess: () => showToast('Thank you. Your report was sent.'),
  });

  useEffect(() => {
    if (report.isSuccess) navigation.goBack();
  }, [report.isSuccess, navigation]);

  return (
    <FormScreen
      title="Report route"
      footer={
        <>
          {report.isError && <Notice tone="error" message={getErrorMessage(report.error)} />}
          <AppButton
            label="Send report"
            isLarge
            isDisabled={!reasonField.value}
            isPending={report.isPending}
            onPress={() => void form.handleSubmit((body) => report.mutate(body))()}
          />
        </>
      }
    >
      <FormIntroduction
        icon="flag-outline"
        title="What is wrong with it?"
        explanation="Only Fernmile’s moderators see your report."
      />
      <ChoiceList
        accessibilityLabel="Reason"
        choices={REASON_CHOICES}
        selectedValue={reasonField.value}
        onSelect={reasonField.onChange}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label="Details"
        placeholder="Where, and what did you find? (optional)"
        multiline
      />
      <UnsavedChangesGuard
        hasChanges={form.formState.dirtyFields.comment === true && !report.isSuccess}
      />
    </FormScreen>
  );
}
