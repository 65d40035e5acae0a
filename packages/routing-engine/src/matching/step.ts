/** The `directedEdge` of a step that follows the user's own line. */
export const OFF_NETWORK = -1;

/**
 * A position on a possible match, linked to the positions before it. It is either a hidden state
 * of an observation, or the start of an edge on the route between two such states.
 */
export interface Step {
  directedEdge: number;
  /** Distance from the tail node. */
  offsetM: number;
  /** The point of the line that this step belongs to, or leads to. */
  pointIndex: number;
  /** Cost of the match so far; see `matchCosts.ts`. */
  cost: number;
  /** The part of `cost` that this step adds for its distance from the point. */
  emissionCost: number;
  /** Distance along the route from the latest hidden state. */
  routeM: number;
  previous: Step | null;
}

export function findCheapestStep(steps: readonly Step[]): Step {
  return steps.reduce((best, step) => (step.cost < best.cost ? step : best));
}

/** How far the whole match lies from the points of the line. */
export function sumEmissionCosts(lastStep: Step): number {
  let sum = 0;
  for (let step: Step | null = lastStep; step; step = step.previous) sum += step.emissionCost;
  return sum;
}
