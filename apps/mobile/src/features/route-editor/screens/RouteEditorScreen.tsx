import type { ReactNode } from 'react';

import { FormScreen, QueryStatus } from '../../../shared/components';
import type { EditorDraft, RootScreenProps } from '../../../shared/navigator';
import { useRouteData } from '../../routes';
import { RouteForm } from '../components/RouteForm';

/** Edits the server's route and never a download, which may be out of date. */
function StoredRouteEditor(params: { routeId: string; draft?: EditorDraft }): ReactNode {
  const { query } = useRouteData({ routeId: params.routeId });
  if (!query.data) {
    return (
      <FormScreen title="Edit route">
        <QueryStatus query={query} />
      </FormScreen>
    );
  }
  return (
    <RouteForm
      params={params}
      storedRoute={query.data}
      geometry={(params.draft?.details ?? query.data).geometry}
    />
  );
}

export function RouteEditorScreen({
  route: { params },
}: RootScreenProps<'RouteEditor'>): ReactNode {
  if (params.routeId === undefined)
    return <RouteForm params={params} geometry={params.draft.details.geometry} />;
  return <StoredRouteEditor routeId={params.routeId} draft={params.draft} />;
}
