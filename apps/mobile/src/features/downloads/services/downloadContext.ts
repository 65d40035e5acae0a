import type { AppContext } from '../../../shared/appContext';
import type { DownloadStores } from '../store/downloadStores';

/** What the parts of the download service share. */
export interface DownloadContext extends AppContext, DownloadStores {
  /** Deletes every file that no entry, retention or transfer needs. Never rejects. */
  deleteUnusedFiles: () => Promise<void>;
}
