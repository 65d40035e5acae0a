import type { Plan } from './plan';

const MAX_UNDO_COUNT = 50;

export interface PlanHistory {
  plan: Plan;
  /** The most recent entry is last, in both stacks. */
  undoStack: Plan[];
  redoStack: Plan[];
}

export function createHistory(plan: Plan): PlanHistory {
  return { plan, undoStack: [], redoStack: [] };
}

export function recordPlan(history: PlanHistory, plan: Plan): PlanHistory {
  if (JSON.stringify(plan) === JSON.stringify(history.plan)) return history;
  const undoStack = [...history.undoStack, history.plan].slice(-MAX_UNDO_COUNT);
  return { plan, undoStack, redoStack: [] };
}

export function undoEdit(history: PlanHistory): PlanHistory {
  const plan = history.undoStack.at(-1);
  if (!plan) return history;
  const redoStack = [...history.redoStack, history.plan];
  return { plan, undoStack: history.undoStack.slice(0, -1), redoStack };
}

export function redoEdit(history: PlanHistory): PlanHistory {
  const plan = history.redoStack.at(-1);
  if (!plan) return history;
  const undoStack = [...history.undoStack, history.plan];
  return { plan, undoStack, redoStack: history.redoStack.slice(0, -1) };
}
