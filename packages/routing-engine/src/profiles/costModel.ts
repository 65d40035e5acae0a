import type { Activity, Preference } from '@fernmile/contracts';

import {
  getEdgeTurnAngleDeg,
  getHeadNode,
  getNodeDegree,
  isSameStreet,
  isTurnRestricted,
  MAX_EXPOSURE,
  reverseEdge,
  type RoadGraph,
  toEdge,
} from '../graph';
import { isVehicleMode, toModeMask } from '../tags/travelMode';
import { type ActivityGraph, getActivityGraph, getHazardDelayS } from './activityGraph';
import {
  MAX_NUISANCE_SURCHARGE,
  MAX_SCENERY_DISCOUNT,
  PREFERENCE_WEIGHTS,
  type PreferenceWeights,
} from './preferences';
import { KPH_PER_MPS } from './wayRule';

/**
 * Costs are whole numbers, so that every search algorithm sums them to the same total. `Infinity`
 * means forbidden, and depends on the activity but never on the preference.
 */
export interface CostModel {
  getEdgeCost: (directedEdge: number) => number;
  /** Reversing onto the same edge is always forbidden. */
  getTurnCost: (fromEdge: number, nextEdge: number) => number;
}

/** The cost of one meter of level, unremarkable way. */
export const COST_PER_M = 10;
/** A smaller change of direction is not a turn. */
const MIN_TURN_ANGLE_DEG = 40;
/** A vehicle that turns across oncoming traffic has to wait for a gap. */
const ACROSS_TRAFFIC_FACTOR = 1.4;
/** A vehicle must nearly stop to turn back, as around the tip of a traffic island. */
const U_TURN_FACTOR = 4;
const MIN_U_TURN_ANGLE_DEG = 140;

function getSurroundingsFactor(graph: RoadGraph, edge: number): number {
  const discount = (MAX_SCENERY_DISCOUNT * graph.edgeSceneryScores[edge]) / MAX_EXPOSURE;
  const surcharge = (MAX_NUISANCE_SURCHARGE * graph.edgeNuisanceScores[edge]) / MAX_EXPOSURE;
  return (1 - discount) * (1 + surcharge);
}

/** The distance that the activity covers in `durationS` on level asphalt. */
function toEquivalentM({ profile }: ActivityGraph, durationS: number): number {
  return (durationS * profile.speed.baseKph) / KPH_PER_MPS;
}

function getEdgeCostM(
  activityGraph: ActivityGraph,
  { durationShare, isScenic }: PreferenceWeights,
  directedEdge: number,
): number {
  if (!activityGraph.isOpen(directedEdge)) return Infinity;
  const { graph } = activityGraph;
  const edge = toEdge(directedEdge);
  const rule = activityGraph.getRule(directedEdge);
  const relativePace = toEquivalentM(activityGraph, activityGraph.getPaceSPerM(directedEdge));
  const effortFactor = 1 - durationShare + durationShare * relativePace;
  const scenicFactor = isScenic ? rule.scenicFactor * getSurroundingsFactor(graph, edge) : 1;
  return graph.edgeLengthsM[edge] * effortFactor * rule.safetyFactor * scenicFactor;
}

/** Cost of passing the node between two edges, and of entering a hazard or a restricted area. */
function getEntryCostM(
  activityGraph: ActivityGraph,
  { durationShare }: PreferenceWeights,
  fromEdge: number,
  nextEdge: number,
): number {
  const nodeAccess = activityGraph.getPassage(getHeadNode(activityGraph.graph, fromEdge))?.access;
  const fromRule = activityGraph.getRule(fromEdge);
  const nextRule = activityGraph.getRule(nextEdge);
  // A portage path often shares a node with the dam that it crosses.
  const isCarried = fromRule.hazard === 'portage' || nextRule.hazard === 'portage';
  if (nodeAccess === 'no' && !isCarried) return Infinity;
  const { safety } = activityGraph.profile;
  const entersRestrictedArea =
    (nodeAccess === 'destination' || nextRule.isDestinationOnly) && !fromRule.isDestinationOnly;
  const accessCostM = entersRestrictedArea ? safety.destinationPenalty.detourM : 0;
  const hazard = activityGraph.getEnteredHazard(fromEdge, nextEdge);
  if (!hazard) return accessCostM;
  const delayCostM = durationShare * toEquivalentM(activityGraph, getHazardDelayS(hazard));
  return accessCostM + delayCostM + (safety.hazardPenalties[hazard]?.detourM ?? 0);
}

/** 0 unless the path turns back or leaves its street at a junction, as opposed to following a bend. */
function getTurnFactor(activityGraph: ActivityGraph, fromEdge: number, nextEdge: number): number {
  const { graph, profile } = activityGraph;
  const angleDeg = getEdgeTurnAngleDeg(graph, fromEdge, nextEdge);
  const isJunction = getNodeDegree(graph, getHeadNode(graph, fromEdge)) > 2;
  if (!isJunction || Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) return 0;
  const isVehicle = isVehicleMode(profile.mode);
  if (isVehicle && Math.abs(angleDeg) >= MIN_U_TURN_ANGLE_DEG) return U_TURN_FACTOR;
  if (isSameStreet(graph, toEdge(fromEdge), toEdge(nextEdge))) return 0;
  const isRightTurn = angleDeg > 0;
  const crossesTraffic = isRightTurn === activityGraph.getRule(fromEdge).way.drivesOnLeft;
  return crossesTraffic && isVehicle ? ACROSS_TRAFFIC_FACTOR : 1;
}

export function createCostModel(
  graph: RoadGraph,
  activity: Activity,
  preference: Preference,
): CostModel {
  const activityGraph = getActivityGraph(graph, activity);
  const weights = PREFERENCE_WEIGHTS[preference];
  const modeMask = toModeMask([activityGraph.profile.mode]);
  const turnCostM = activityGraph.profile.turnCostM * weights.turnCostShare;
  return {
    getEdgeCost(directedEdge) {
      const costM = getEdgeCostM(activityGraph, weights, directedEdge);
      return Math.max(1, Math.round(COST_PER_M * costM));
    },
    getTurnCost(fromEdge, nextEdge) {
      if (nextEdge === reverseEdge(fromEdge)) return Infinity;
      if (isTurnRestricted(graph, fromEdge, nextEdge, modeMask)) return Infinity;
      const entryCostM = getEntryCostM(activityGraph, weights, fromEdge, nextEdge);
      const steeringCostM = turnCostM * getTurnFactor(activityGraph, fromEdge, nextEdge);
      return Math.round(COST_PER_M * (entryCostM + steeringCostM));
    },
  };
}
