import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { type AppContext, createAppContext } from '../shared/appContext';
import type { AppDependencies } from '../shared/ports';
import { AppShell } from './AppShell';
import { type AppServices, createServices } from './createServices';
import { ServiceProviders } from './ServiceProviders';
import { startSync } from './startSync';

interface FernmileApp {
  App: ComponentType;
  context: AppContext;
  services: AppServices;
}

export function createApp(dependencies: AppDependencies): FernmileApp {
  const context = createAppContext(dependencies);
  const services = createServices(context);
  // Android can mount the root again in a process that is still running, so this is kept outside it.
  let restoration: Promise<void> | undefined;

  function App(): ReactNode {
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
      restoration ??= services.restoreApp();
      void restoration.then(() => setIsRestored(true));
    }, []);

    useEffect(() => (isRestored ? startSync(context, services.syncApp) : undefined), [isRestored]);

    if (!isRestored) return null;
    return (
      <ServiceProviders context={context} services={services}>
        <AppShell />
      </ServiceProviders>
    );
  }

  return { App, context, services };
}
