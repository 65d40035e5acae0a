import type { StorageConfig } from '../../shared/config';
import type { ServerContext } from '../../shared/context';

/** The part of `ServerContext` that operator commands have too. */
export interface ImportContext extends Pick<ServerContext, 'database' | 'clock'> {
  config: StorageConfig;
}

/** `progress` runs from 0 to 1 within a stage; stages that cannot measure it omit it. */
export type ProgressReporter = (stage: string, progress?: number) => void;
