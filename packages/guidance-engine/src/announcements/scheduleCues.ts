import {
  findUpcomingIndex,
  type GuidanceInstruction,
  type GuidanceRoute,
  listUpcomingInstructions,
} from '../route/guidanceRoute';
import type { Trip } from '../trip';
import type { Announcement, AnnouncementStage, InstructionAnnouncement } from './announcement';

const STAGE_TIMINGS = {
  advance: { minDistanceM: 50, leadTimeS: 12 },
  imminent: { minDistanceM: 15, leadTimeS: 4 },
};
const LOOKAHEAD_COUNT = 6;
const CUE_HISTORY_LENGTH = 32;

/** Record of an announcement, which keeps it from firing again. */
export interface AnnouncedCue {
  cueKey: string;
  atDistanceM: number;
}

interface CueSchedule {
  announcements: Announcement[];
  history: readonly AnnouncedCue[];
}

export function getAnnouncementDistanceM(stage: AnnouncementStage, speedMps: number): number {
  const { minDistanceM, leadTimeS } = STAGE_TIMINGS[stage];
  return Math.max(minDistanceM, speedMps * leadTimeS);
}

function toCue(
  { index, atDistanceM }: GuidanceInstruction,
  stage: AnnouncementStage,
): AnnouncedCue {
  return { cueKey: `${index}:${stage}`, atDistanceM };
}

function hasCue(history: readonly AnnouncedCue[], { cueKey, atDistanceM }: AnnouncedCue): boolean {
  return history.some((cue) => cue.atDistanceM === atDistanceM && cue.cueKey === cueKey);
}

function addAnnouncement(
  schedule: CueSchedule,
  announcement: Announcement,
  cues: AnnouncedCue[],
): CueSchedule {
  return {
    announcements: [...schedule.announcements, announcement],
    history: [...schedule.history, ...cues].slice(-CUE_HISTORY_LENGTH),
  };
}

function addInstruction(schedule: CueSchedule, announcement: InstructionAnnouncement): CueSchedule {
  const { instruction, stage, thenInstruction } = announcement;
  if (hasCue(schedule.history, toCue(instruction, stage))) return schedule;
  const cues = [toCue(instruction, 'advance')];
  if (stage === 'imminent') cues.push(toCue(instruction, 'imminent'));
  if (thenInstruction) cues.push(toCue(thenInstruction, 'advance'));
  return addAnnouncement(schedule, announcement, cues);
}

function createImminentCue(
  instruction: GuidanceInstruction,
  distanceM: number,
  isAfterPendingTurn: boolean,
): InstructionAnnouncement {
  return {
    announcementType: 'instruction',
    instruction,
    stage: 'imminent',
    distanceM,
    isAfterPendingTurn,
  };
}

function scheduleInstructions(
  route: GuidanceRoute,
  trip: Trip,
  speedMps: number,
  initialSchedule: CueSchedule,
): CueSchedule {
  const advanceM = getAnnouncementDistanceM('advance', speedMps);
  const imminentM = getAnnouncementDistanceM('imminent', speedMps);
  const upcoming = listUpcomingInstructions(route, trip, LOOKAHEAD_COUNT);
  let schedule = initialSchedule;
  for (const [index, instruction] of upcoming.entries()) {
    const distanceM = instruction.atDistanceM - trip.progressM;
    const isAfterPendingTurn = index > 0;
    if (distanceM > (isAfterPendingTurn ? imminentM : advanceM)) break;
    const next = upcoming.at(index + 1);
    const isNextClose = next && next.atDistanceM - instruction.atDistanceM <= advanceM;
    const isNextImminent = next && next.atDistanceM - trip.progressM <= imminentM;
    schedule = addInstruction(schedule, {
      announcementType: 'instruction',
      instruction,
      stage: distanceM <= imminentM ? 'imminent' : 'advance',
      distanceM,
      isAfterPendingTurn,
      thenInstruction: isNextClose && !isNextImminent && !isAfterPendingTurn ? next : undefined,
    });
  }
  return schedule;
}

function scheduleHazards(
  { hazards }: GuidanceRoute,
  { progressM, finishM }: Trip,
  speedMps: number,
  initialSchedule: CueSchedule,
): CueSchedule {
  const horizonM = Math.min(finishM, progressM + getAnnouncementDistanceM('advance', speedMps));
  let schedule = initialSchedule;
  for (let index = findUpcomingIndex(hazards, progressM); index < hazards.length; index++) {
    const hazard = hazards[index];
    if (hazard.atDistanceM > horizonM) break;
    const cue = { cueKey: hazard.type, atDistanceM: hazard.atDistanceM };
    if (hasCue(schedule.history, cue)) continue;
    const distanceM = hazard.atDistanceM - progressM;
    schedule = addAnnouncement(schedule, { announcementType: 'hazard', hazard, distanceM }, [cue]);
  }
  return schedule;
}

/** The instructions and hazards that are due at `trip.progressM`. */
export function scheduleCues(
  route: GuidanceRoute,
  trip: Trip,
  speedMps: number,
  history: readonly AnnouncedCue[],
): CueSchedule {
  const schedule = scheduleInstructions(route, trip, speedMps, { announcements: [], history });
  return scheduleHazards(route, trip, speedMps, schedule);
}

/**
 * At the start and after a gap, the position error can put the user just past a turn that they have
 * neither reached nor heard of.
 */
export function scheduleUnheardTurns(
  route: GuidanceRoute,
  progressM: number,
  errorM: number,
  history: readonly AnnouncedCue[],
): CueSchedule {
  return route.turns
    .slice(
      findUpcomingIndex(route.turns, progressM - errorM),
      findUpcomingIndex(route.turns, progressM),
    )
    .filter((instruction) => !hasCue(history, toCue(instruction, 'advance')))
    .map((instruction, index) => createImminentCue(instruction, 0, index > 0))
    .reduce(addInstruction, { announcements: [], history });
}

/** Guidance ends a few meters before the finish, so everything still ahead is imminent. */
export function scheduleArrival(
  route: GuidanceRoute,
  trip: Trip,
  history: readonly AnnouncedCue[],
): CueSchedule {
  return listUpcomingInstructions(route, trip, LOOKAHEAD_COUNT)
    .map((instruction, index) =>
      createImminentCue(instruction, instruction.atDistanceM - trip.progressM, index > 0),
    )
    .reduce(addInstruction, { announcements: [], history });
}

/** After the user has gone back, cues that are again well ahead may fire on the new approach. */
export function rearmCues(
  history: readonly AnnouncedCue[],
  progressM: number,
  speedMps: number,
): readonly AnnouncedCue[] {
  const horizonM = progressM + getAnnouncementDistanceM('advance', speedMps);
  return history.filter(({ atDistanceM }) => atDistanceM <= horizonM);
}
