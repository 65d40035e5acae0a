import type { Route, RouteSummary } from '@fernmile/contracts';

import type { AppContext, FeatureService } from '../../shared/appContext';
import { createServiceContext } from '../../shared/hooks';
import type { TileSource, Unsubscribe } from '../../shared/ports';

export interface DownloadService extends FeatureService {
  /** The downloaded copy, or `null`. */
  readRoute(routeId: string): Promise<Route | null>;
  /** Keeps the copy's files in place until the returned function is called. */
  retainDownload(routeId: string): Unsubscribe;
  /** Does nothing when the route is not downloaded. */
  deleteDownload(routeId: string): Promise<void>;
}
export const createDownloadService = (_context: AppContext): DownloadService => ({
  restoreState: () => Promise.resolve(),
  readRoute: () => Promise.resolve(null),
  retainDownload: () => () => {},
  deleteDownload: () => Promise.resolve(),
});
export const [DownloadServiceContext, useDownloadService] =
  createServiceContext<DownloadService>('DownloadServiceContext');
export const useDownloadedRoutes = (): { route: RouteSummary; shareToken?: string }[] => [];
export const useDownloadTileSource = (_routeId: string | undefined): TileSource | null => null;
export const useDownloadUsage = (): { routeCount: number; byteCount: number } => ({
  routeCount: 0,
  byteCount: 0,
});
export const DownloadAction = (_props: { route: Route; shareToken?: string }): null => null;
export const DownloadsScreen = (): null => null;
