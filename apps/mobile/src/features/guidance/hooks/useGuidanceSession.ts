import type { GuidanceState } from '@fernmile/guidance-engine';
import { useStore } from 'zustand';

import { createServiceContext } from '../../../shared/hooks';
import type { GuidanceSession } from '../services/GuidanceSession';

export const [GuidanceSessionContext, useGuidanceSession] =
  createServiceContext<GuidanceSession>('GuidanceSessionContext');

/** Renders again only when the selected value changes, and not with every fix. */
export function useGuidanceState<Value>(selectValue: (state: GuidanceState) => Value): Value {
  return useStore(useGuidanceSession().store, ({ guidance }) => selectValue(guidance));
}
