import { type EdgePath, getPathDistanceM, reverseEdge, type RoadGraph } from '../graph';
import { OFF_NETWORK, type Step } from './step';

/** The points of a line from `firstPointIndex` to `lastPointIndex`, matched without a break. */
export interface MatchedSection {
  firstPointIndex: number;
  lastPointIndex: number;
  /** At least one. The line reverses between two paths. */
  paths: EdgePath[];
}

const MIN_PATH_LENGTH_M = 0.01;

/** Splits `steps` before each step for which `isBoundary` holds. */
function splitSteps(steps: Step[], isBoundary: (step: Step) => boolean): Step[][] {
  const groups: Step[][] = [];
  for (const step of steps) {
    if (groups.length === 0 || isBoundary(step)) groups.push([]);
    groups[groups.length - 1].push(step);
  }
  return groups;
}

function toEdgePath(steps: Step[]): EdgePath {
  return {
    directedEdges: steps
      .map(({ directedEdge }) => directedEdge)
      .filter((directedEdge, index, edges) => index === 0 || directedEdge !== edges[index - 1]),
    startOffsetM: steps[0].offsetM,
    endOffsetM: steps[steps.length - 1].offsetM,
  };
}

function entersNetwork(step: Step): boolean {
  return step.previous?.directedEdge === OFF_NETWORK;
}

function isUTurn(step: Step): boolean {
  return step.previous?.directedEdge === reverseEdge(step.directedEdge);
}

/** Follows the links back from `lastStep`. The points between two sections have no match. */
export function collectMatchedSections(graph: RoadGraph, lastStep: Step): MatchedSection[] {
  const networkSteps: Step[] = [];
  for (let step: Step | null = lastStep; step; step = step.previous) {
    if (step.directedEdge !== OFF_NETWORK) networkSteps.push(step);
  }
  return splitSteps(networkSteps.reverse(), entersNetwork)
    .map((steps) => ({
      firstPointIndex: steps[0].pointIndex,
      lastPointIndex: steps[steps.length - 1].pointIndex,
      paths: splitSteps(steps, isUTurn)
        .map(toEdgePath)
        .filter((path) => getPathDistanceM(graph, path) >= MIN_PATH_LENGTH_M),
    }))
    .filter(({ paths }) => paths.length > 0);
}
