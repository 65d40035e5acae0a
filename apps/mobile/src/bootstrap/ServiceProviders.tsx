import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AccountServiceContext } from '../features/account';
import { DiscoveryServiceContext } from '../features/discovery';
import { DownloadServiceContext } from '../features/downloads';
import { GuidanceServiceContext } from '../features/guidance';
import { PlannerServiceContext } from '../features/planner';
import { type AppContext, AppReactContext, SyncContext } from '../shared/appContext';
import { DependenciesContext } from '../shared/ports';
import type { AppServices } from './createServices';

interface ServiceProvidersProps {
  context: AppContext;
  services: AppServices;
  children: ReactNode;
}

export function ServiceProviders({
  context,
  services,
  children,
}: ServiceProvidersProps): ReactNode {
  return (
    <DependenciesContext value={context.dependencies}>
      <AppReactContext value={context}>
        <QueryClientProvider client={context.queryClient}>
          <SyncContext value={services.syncApp}>
            <AccountServiceContext value={services.accountService}>
              <DiscoveryServiceContext value={services.discoveryService}>
                <DownloadServiceContext value={services.downloadService}>
                  <GuidanceServiceContext value={services.guidanceService}>
                    <PlannerServiceContext value={services.plannerService}>
                      {children}
                    </PlannerServiceContext>
                  </GuidanceServiceContext>
                </DownloadServiceContext>
              </DiscoveryServiceContext>
            </AccountServiceContext>
          </SyncContext>
        </QueryClientProvider>
      </AppReactContext>
    </DependenciesContext>
  );
}
