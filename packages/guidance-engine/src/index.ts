export { type Announcement, isAlert } from './announcements/announcement';
export { type Directions, findUpcomingHazard, getDirections } from './directions';
export type { LocationFix } from './fixes/locationFix';
export { createGuidanceState, type GuidanceState } from './guidanceState';
export {
  composeAnnouncementText,
  composeInstructionLabel,
  composeStartText,
  composeThenLabel,
  getManeuver,
} from './phrases/composePhrase';
export type { Maneuver } from './phrases/phrasebook';
export { roundDistance } from './phrases/roundDistance';
export { reduceFixBatch } from './reduceFixBatch';
export { type GuidanceEvent, RECENTER_DELAY_MS, reduceGuidance } from './reduceGuidance';
export { replayFixes, type ReplayStep } from './replayFixes';
export {
  getNominalDurationS,
  type GuidanceInstruction,
  type GuidanceRoute,
  prepareGuidanceRoute,
  toRouteDistanceM,
} from './route/guidanceRoute';
export { reverseRoute } from './route/reverseRoute';
export { getLinePosition, sliceLine } from './route/routeLine';
export { estimateRemainingS, type Trip } from './trip';
