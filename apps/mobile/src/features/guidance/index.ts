import type { AppContext, FeatureService } from '../../shared/appContext';
import { createServiceContext } from '../../shared/hooks';
import type { DownloadService } from '../downloads';

export type GuidanceService = FeatureService;
export const createGuidanceService = (
  _context: AppContext,
  _downloadService: DownloadService,
): GuidanceService => ({ restoreState: () => Promise.resolve() });
export const [GuidanceServiceContext] =
  createServiceContext<GuidanceService>('GuidanceServiceContext');
export const useIsGuiding = (): boolean => false;
export const NavigationScreen = (): null => null;
export const TripSummaryScreen = (): null => null;
export const ResumeGuidancePrompt = (): null => null;
