import type { RouteDraft } from '@fernmile/contracts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApiClient } from '../../../shared/hooks';
import { getPlanRequest, hasLine, type Plan } from '../services/plan';
import { describePlanFailure, type PlanFailure } from '../services/planFailure';

/** Within this time, undo and redo need no request. */
const CACHE_DURATION_MS = 120_000;

export interface CalculatedLine {
  /** The newest line that was calculated, which may be that of an earlier plan. */
  draft: RouteDraft | null;
  /** `draft` is the line of the current plan. */
  isCurrent: boolean;
  isCalculating: boolean;
  failure: PlanFailure | null;
  retryCalculation: () => void;
}

/**
 * Calculates the line of `plan`, and aborts a request that an edit supersedes. During a drag it
 * follows `draggedPlan` instead, one request at a time, so that slow replies still arrive.
 */
export function useCalculatedLine(plan: Plan, draggedPlan: Plan | null): CalculatedLine {
  const apiClient = useApiClient();
  const [previewPlan, setPreviewPlan] = useState<Plan | null>(null);
  const isPreview = draggedPlan !== null && previewPlan !== null;
  const body = getPlanRequest(isPreview ? previewPlan : plan);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['plannedLine', body],
    queryFn: ({ signal }) =>
      apiClient.sendRequest<RouteDraft>('POST', '/routes/plan', { body, signal }),
    enabled: hasLine(plan),
    staleTime: Infinity,
    gcTime: isPreview ? 0 : CACHE_DURATION_MS,
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isFetching || draggedPlan === null) setPreviewPlan(draggedPlan);
  }, [draggedPlan, isFetching]);

  const [previousDraft, setPreviousDraft] = useState<RouteDraft | null>(null);
  const draft = hasLine(plan) ? (data ?? previousDraft) : null;
  if (draft !== previousDraft) setPreviousDraft(draft);

  const hasFailed = error !== null && !data && !isPreview;
  return {
    draft,
    isCurrent: data !== undefined && !isPreview,
    isCalculating: isFetching && !data,
    failure: hasFailed ? describePlanFailure(error, plan) : null,
    retryCalculation: () => void refetch(),
  };
}
