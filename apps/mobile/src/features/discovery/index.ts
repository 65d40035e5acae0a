import type { AppContext, FeatureService } from '../../shared/appContext';
import { createServiceContext } from '../../shared/hooks';

export type DiscoveryService = FeatureService;
export const createDiscoveryService = (_context: AppContext): DiscoveryService => ({
  restoreState: () => Promise.resolve(),
});
export const [DiscoveryServiceContext] =
  createServiceContext<DiscoveryService>('DiscoveryServiceContext');
export const DiscoverScreen = (): null => null;
export const SearchScreen = (): null => null;
export const FiltersScreen = (): null => null;
