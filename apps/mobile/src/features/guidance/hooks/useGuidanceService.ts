import { useStore } from 'zustand';

import { createServiceContext } from '../../../shared/hooks';
import type { GuidanceService } from '../services/guidanceService';

export const [GuidanceServiceContext, useGuidanceService] =
  createServiceContext<GuidanceService>('GuidanceServiceContext');

export function useIsGuiding(): boolean {
  return useStore(useGuidanceService().store, ({ session }) => session !== null);
}
