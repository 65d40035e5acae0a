import { type Activity, DEFAULT_IMPORT_TITLE, type ImportedDraft } from '@fernmile/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { UPLOAD_TIMEOUT_MS } from '../../../shared/api';
import { useApiClient } from '../../../shared/hooks';
import type { EditorDraft } from '../../../shared/navigator';
import type { ExternalFile } from '../../../shared/ports';
import { getTitleFromFileName } from '../services/fileNames';

interface ImportRequest {
  file: ExternalFile;
  activity: Activity;
}

export function useRouteImport(): UseMutationResult<EditorDraft, Error, ImportRequest> {
  const apiClient = useApiClient();

  async function importFile({ file, activity }: ImportRequest): Promise<EditorDraft> {
    // The copy has a buffer of exactly its own length, which a view may not.
    const body = new Uint8Array(await file.readBytes()).buffer;
    const { title, gaps, ...details } = await apiClient.sendRequest<ImportedDraft>(
      'POST',
      '/routes/import',
      { query: { activity }, body, timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    return {
      source: 'imported',
      activity,
      preference: 'scenic',
      details,
      title: title === DEFAULT_IMPORT_TITLE ? getTitleFromFileName(file.fileName) : title,
      gaps,
    };
  }

  return useMutation({ mutationFn: importFile, gcTime: 0 });
}
