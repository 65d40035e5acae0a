import type { Position } from '@fernmile/geometry';
import { useState } from 'react';

import type { Plan } from '../services/plan';

export type PlanSelection =
  | { kind: 'waypoint'; index: number }
  | { kind: 'line'; legIndex: number; position: Position }
  | { kind: 'user'; position: Position }
  | { kind: 'profile'; distanceM: number };

/** What the user has touched. Any change of `plan` clears it, since indexes may shift. */
export function usePlanSelection(
  plan: Plan,
): [PlanSelection | null, (selection: PlanSelection | null) => void] {
  const [state, setState] = useState<{ plan: Plan; selection: PlanSelection | null } | null>(null);
  if (state && state.plan !== plan) setState(null);
  return [
    state?.plan === plan ? state.selection : null,
    (selection) => setState({ plan, selection }),
  ];
}
