import {
  type Route,
  type RouteFields,
  routeFieldsSchema,
  type RoutePoint,
} from '@fernmile/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../../shared/api';
import { AppButton, FormScreen, Notice, UnsavedChangesGuard } from '../../../shared/components';
import {
  type EditorDraft,
  type RootStackParams,
  useRootNavigation,
} from '../../../shared/navigator';
import { useSaveRoute } from '../hooks/useSaveRoute';
import { DeleteRouteDialog } from './DeleteRouteDialog';
import { DraftSummary } from './DraftSummary';
import { RouteFormFields } from './RouteFormFields';

interface RouteFormProps {
  params: RootStackParams['RouteEditor'];
  /** The route of `params.routeId`. */
  storedRoute?: Route;
  /** The line that will be saved. */
  geometry: readonly RoutePoint[];
}

function getInitialFields(storedRoute?: Route, draft?: EditorDraft): RouteFields {
  return {
    title: storedRoute?.title ?? draft?.title ?? '',
    description: storedRoute?.description ?? '',
    tags: storedRoute?.tags ?? draft?.details.suggestedTags ?? [],
    visibility: storedRoute?.visibility ?? 'private',
  };
}

export function RouteForm({ params, storedRoute, geometry }: RouteFormProps): ReactNode {
  const { draft } = params;
  const navigation = useRootNavigation();
  const form = useForm({
    resolver: zodResolver(routeFieldsSchema),
    // Unedited fields follow the server. A cached visibility could otherwise publish a route again.
    values: getInitialFields(storedRoute, draft),
    resetOptions: { keepDirtyValues: true },
  });
  const hasEdits = Object.keys(form.formState.dirtyFields).length > 0;
  const save = useSaveRoute(params);
  const [deletionStep, setDeletionStep] = useState<'none' | 'confirming' | 'done'>('none');
  const savedRouteId = save.data?.id;

  // Leaves after a render, by which time the guard against losing changes is off.
  useEffect(() => {
    if (deletionStep === 'done') navigation.popToTop();
    else if (savedRouteId !== undefined && draft)
      navigation.replace('RouteDetail', { routeId: savedRouteId });
    else if (savedRouteId !== undefined) navigation.goBack();
  }, [deletionStep, savedRouteId, draft, navigation]);

  return (
    <FormScreen
      title={storedRoute ? 'Edit route' : 'New route'}
      footer={
        <>
          {save.isError && (
            <Notice
              tone="error"
              message={`The route was not saved. ${getErrorMessage(save.error)}`}
            />
          )}
          <AppButton
            label="Save route"
            isLarge
            isPending={save.isPending}
            onPress={() => void form.handleSubmit((fields) => save.mutate(fields))()}
          />
        </>
      }
    >
      {draft && <DraftSummary draft={draft} />}
      <RouteFormFields control={form.control} geometry={geometry} />
      {storedRoute && (
        <AppButton
          label="Delete route"
          icon="trash-can-outline"
          variant="destructiveTint"
          onPress={() => setDeletionStep('confirming')}
        />
      )}
      {storedRoute && deletionStep === 'confirming' && (
        <DeleteRouteDialog
          route={storedRoute}
          onDeleted={() => setDeletionStep('done')}
          onCancel={() => setDeletionStep('none')}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasEdits && !save.isSuccess && deletionStep !== 'done'} />
    </FormScreen>
  );
}
