import type { Activity, HazardType } from '@fernmile/contracts';

import {
  type EdgePath,
  getHeadNode,
  getNodeAttributes,
  getOriginalEdgeCount,
  getTraveledLengthM,
  getWayAttributes,
  isReversedEdge,
  reverseEdge,
  type RoadGraph,
  toEdge,
} from '../graph';
import type { NodePassage } from '../tags/nodeAttributes';
import { isVehicleMode } from '../tags/travelMode';
import { ACTIVITY_PROFILES } from './activities';
import type { ActivityProfile } from './activityProfile';
import { getPaceFactor } from './paceCurves';
import { isTooSteep } from './steepness';
import { createWayRule, type WayRule } from './wayRule';

/** Time lost at the start of a hazard. A lock has two gates, and often a mapped chamber. */
const HAZARD_DELAYS_S: Partial<Record<HazardType, number>> = {
  ferry: 600,
  lock: 360,
  portage: 300,
};

/** A road graph as one activity experiences it, whatever the preference. */
export class ActivityGraph {
  private readonly rulesByAttributeId: (WayRule | undefined)[];
  private readonly originalEdgeCount: number;

  constructor(
    readonly graph: RoadGraph,
    readonly profile: ActivityProfile,
  ) {
    const attributeCount = graph.attributeOffsets.length - 1;
    this.rulesByAttributeId = new Array<WayRule | undefined>(attributeCount).fill(undefined);
    this.originalEdgeCount = getOriginalEdgeCount(graph);
  }

  getRule(directedEdge: number): WayRule {
    const edge = toEdge(directedEdge);
    return (this.rulesByAttributeId[this.graph.edgeAttributeIds[edge]] ??= createWayRule(
      this.profile,
      getWayAttributes(this.graph, edge),
    ));
  }

  /** `undefined` where the activity passes freely. */
  getPassage(node: number): NodePassage | undefined {
    return getNodeAttributes(this.graph, node)?.passages[this.profile.mode];
  }

  isOpen(directedEdge: number): boolean {
    const rule = this.getRule(directedEdge);
    const isWayOpen = isReversedEdge(directedEdge) ? rule.isBackwardOpen : rule.isForwardOpen;
    return (
      isWayOpen &&
      !this.isUnusedCopy(directedEdge) &&
      !isTooSteep(this.graph, this.profile, rule.way, directedEdge)
    );
  }

  /** Time per meter, with the gradient. */
  getPaceSPerM(directedEdge: number): number {
    const { ascentsM, edgeLengthsM } = this.graph;
    const { paceCurve, speedMps } = this.getRule(directedEdge);
    const lengthM = edgeLengthsM[toEdge(directedEdge)];
    const descentM = ascentsM[reverseEdge(directedEdge)];
    return getPaceFactor(paceCurve, lengthM, ascentsM[directedEdge], descentM) / speedMps;
  }

  /** The hazard that begins with `toEdge`, or else the one at the node before it. */
  getEnteredHazard(fromEdge: number, toEdge: number): HazardType | undefined {
    const { hazard } = this.getRule(toEdge);
    if (hazard && hazard !== this.getRule(fromEdge).hazard) return hazard;
    return this.getPassage(getHeadNode(this.graph, fromEdge))?.hazard;
  }

  /** A copy serves one direction, and only the modes that obey turn restrictions. */
  private isUnusedCopy(directedEdge: number): boolean {
    const copyIndex = toEdge(directedEdge) - this.originalEdgeCount;
    if (copyIndex < 0) return false;
    return (
      isReversedEdge(directedEdge) !== isReversedEdge(this.graph.copiedDirectedEdges[copyIndex]) ||
      !isVehicleMode(this.profile.mode)
    );
  }
}

const activityGraphCache = new WeakMap<RoadGraph, Partial<Record<Activity, ActivityGraph>>>();

export function getActivityGraph(graph: RoadGraph, activity: Activity): ActivityGraph {
  let graphsByActivity = activityGraphCache.get(graph);
  if (!graphsByActivity) {
    graphsByActivity = {};
    activityGraphCache.set(graph, graphsByActivity);
  }
  return (graphsByActivity[activity] ??= new ActivityGraph(graph, ACTIVITY_PROFILES[activity]));
}

export function getHazardDelayS(hazard: HazardType | undefined): number {
  return (hazard && HAZARD_DELAYS_S[hazard]) ?? 0;
}

/** Whether access, one-way and safety rules let `activity` travel `directedEdge`. */
export function isEdgeOpen(graph: RoadGraph, activity: Activity, directedEdge: number): boolean {
  return getActivityGraph(graph, activity).isOpen(directedEdge);
}

/** Whether `activity` may use `edge` only on foot, or only where it has no alternative. */
export function isLastResortEdge(graph: RoadGraph, activity: Activity, edge: number): boolean {
  const access = getWayAttributes(graph, edge).access[ACTIVITY_PROFILES[activity].mode];
  return access === 'dismount' || access === 'discouraged';
}

export function getPathDurationS(graph: RoadGraph, activity: Activity, path: EdgePath): number {
  const activityGraph = getActivityGraph(graph, activity);
  const { directedEdges } = path;
  let durationS = 0;
  for (let index = 0; index < directedEdges.length; index++) {
    const directedEdge = directedEdges[index];
    durationS += getTraveledLengthM(graph, path, index) * activityGraph.getPaceSPerM(directedEdge);
    if (index === 0) continue;
    const hazard = activityGraph.getEnteredHazard(directedEdges[index - 1], directedEdge);
    durationS += getHazardDelayS(hazard);
  }
  return durationS;
}
