import { MAX_IMPORT_BYTES } from '@fernmile/contracts';
import { useCallback, useEffect, useState } from 'react';

import { type ExternalFile, useDependencies } from '../../../shared/ports';
import { OVERSIZED_FILE_MESSAGE, UNREADABLE_FILE_MESSAGE } from '../services/importErrors';

interface RouteFileState {
  file: ExternalFile | null;
  /** Why the file cannot be imported, as far as that is known without the server. */
  errorMessage: string | null;
}

/** The file at `fileUrl` from "Open with", until the user picks another. */
export function useRouteFile(
  fileUrl: string | undefined,
): RouteFileState & { pickFile: () => void } {
  const { filePicker } = useDependencies();
  const [state, setState] = useState<RouteFileState>({ file: null, errorMessage: null });

  const loadFile = useCallback(async (pendingFile: Promise<ExternalFile | null>) => {
    try {
      const file = await pendingFile;
      if (!file) return;
      const isOversized = file.byteCount > MAX_IMPORT_BYTES;
      setState({ file, errorMessage: isOversized ? OVERSIZED_FILE_MESSAGE : null });
    } catch {
      setState({ file: null, errorMessage: UNREADABLE_FILE_MESSAGE });
    }
  }, []);

  useEffect(() => {
    if (fileUrl) void loadFile(filePicker.openFileUrl(fileUrl));
  }, [fileUrl, filePicker, loadFile]);

  return { ...state, pickFile: () => void loadFile(filePicker.pickFile()) };
}
