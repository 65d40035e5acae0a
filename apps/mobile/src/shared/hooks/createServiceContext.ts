import { type Context, createContext, useContext } from 'react';

/** A context for a value that `createApp` creates, and the hook that reads it. */
export function createServiceContext<Service>(
  contextName: string,
): [Context<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);
  ServiceContext.displayName = contextName;

  function useService(): Service {
    const service = useContext(ServiceContext);
    if (service === null) throw new Error(`${contextName} has no provider`);
    return service;
  }

  return [ServiceContext, useService];
}
