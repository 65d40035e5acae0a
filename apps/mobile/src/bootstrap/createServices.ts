import { type AccountService, createAccountService } from '../features/account';
import { createDiscoveryService, type DiscoveryService } from '../features/discovery';
import { createDownloadService, type DownloadService } from '../features/downloads';
import { createGuidanceService, type GuidanceService } from '../features/guidance';
import { createPlannerService, type PlannerService } from '../features/planner';
import type { AppContext, FeatureService } from '../shared/appContext';

export interface AppServices {
  accountService: AccountService;
  discoveryService: DiscoveryService;
  downloadService: DownloadService;
  guidanceService: GuidanceService;
  plannerService: PlannerService;
  restoreApp: () => Promise<void>;
  syncApp: () => Promise<void>;
}

/** Creates the features' services. A failure in one feature's lifecycle does not stop another's. */
export function createServices(context: AppContext): AppServices {
  const { queryClient, preferencesStore } = context;
  const discoveryService = createDiscoveryService(context);
  const downloadService = createDownloadService(context);
  const guidanceService = createGuidanceService(context, downloadService);
  const plannerService = createPlannerService(context);
  const featureServices: FeatureService[] = [
    discoveryService,
    downloadService,
    guidanceService,
    plannerService,
  ];

  const accountService = createAccountService(context, async (cause) => {
    await Promise.allSettled(
      featureServices.map(async (service) => service.clearAccountData?.(cause)),
    );
    void queryClient.resetQueries();
  });

  return {
    accountService,
    discoveryService,
    downloadService,
    guidanceService,
    plannerService,

    restoreApp: async () => {
      await Promise.all([preferencesStore.persist.rehydrate(), accountService.restoreState()]);
      await Promise.allSettled(featureServices.map((service) => service.restoreState()));
    },

    syncApp: async () => {
      await Promise.allSettled([
        queryClient.invalidateQueries(),
        ...[accountService, ...featureServices].map(async (service) => service.syncState?.()),
      ]);
    },
  };
}
