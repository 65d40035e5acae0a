import type { Units, VoiceLanguage } from '@fernmile/contracts';

import type { Announcement, InstructionAnnouncement } from '../announcements/announcement';
import type { GuidanceInstruction } from '../route/guidanceRoute';
import { DUTCH } from './dutch';
import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import type { Maneuver, Phrasebook } from './phrasebook';
import { roundDistance } from './roundDistance';

const PHRASEBOOKS: Record<VoiceLanguage, Phrasebook> = {
  en: ENGLISH,
  nl: DUTCH,
  fr: FRENCH,
  de: GERMAN,
};
const MIN_SPOKEN_DISTANCE_M = 10;

interface PhraseOptions {
  language: VoiceLanguage;
  units: Units;
}

export function getManeuver({ type, turnModifier }: GuidanceInstruction): Maneuver {
  if (type === 'start') return 'straight';
  if (turnModifier === 'sharp' && (type === 'left' || type === 'right')) return `sharp_${type}`;
  if (turnModifier === 'keep' && type === 'slight_left') return 'keep_left';
  if (turnModifier === 'keep' && type === 'slight_right') return 'keep_right';
  return type;
}

function capitalizeClause(clause: string): string {
  return clause.charAt(0).toUpperCase() + clause.slice(1);
}

function describeManeuver(phrasebook: Phrasebook, instruction: GuidanceInstruction): string {
  const { roundaboutExit, isRoundabout } = instruction;
  if (roundaboutExit) {
    return phrasebook.addRoundabout(phrasebook.describeRoundaboutExit(roundaboutExit));
  }
  const clause = phrasebook.maneuvers[getManeuver(instruction)];
  return isRoundabout ? phrasebook.addRoundabout(clause) : clause;
}

/** On a node network the signs show numbers, so those replace the street name. */
function describeInstruction(phrasebook: Phrasebook, instruction: GuidanceInstruction): string {
  const { type, streetName, nodeRef, nextNodeRef } = instruction;
  const maneuver = describeManeuver(phrasebook, instruction);
  if (type === 'arrive') return maneuver;
  const clause = nodeRef ? phrasebook.addNode(maneuver, nodeRef) : maneuver;
  if (nextNodeRef) return phrasebook.addNextNode(clause, nextNodeRef);
  return streetName && type !== 'u_turn' ? phrasebook.addStreet(clause, streetName) : clause;
}

function describeDistance(
  distanceM: number,
  { language, units }: PhraseOptions,
  { isAfterPreposition = false } = {},
): string {
  const { amount, unit } = roundDistance(Math.max(MIN_SPOKEN_DISTANCE_M, distanceM), units);
  return PHRASEBOOKS[language].formatDistance(amount, unit, isAfterPreposition);
}

function describeCue(announcement: InstructionAnnouncement, options: PhraseOptions): string {
  const { instruction, stage, distanceM, isAfterPendingTurn, thenInstruction } = announcement;
  const phrasebook = PHRASEBOOKS[options.language];
  let clause = describeInstruction(phrasebook, instruction);
  if (isAfterPendingTurn) return phrasebook.addThen(clause);
  if (stage === 'advance') {
    const distance = describeDistance(distanceM, options, { isAfterPreposition: true });
    clause = phrasebook.addDistance(clause, distance);
  } else if (instruction.type === 'arrive') {
    return phrasebook.arrived;
  }
  if (!thenInstruction) return clause;
  return `${clause}, ${phrasebook.addThen(describeManeuver(phrasebook, thenInstruction))}`;
}

function describeAnnouncement(announcement: Announcement, options: PhraseOptions): string {
  const phrasebook = PHRASEBOOKS[options.language];
  switch (announcement.announcementType) {
    case 'instruction':
      return describeCue(announcement, options);
    case 'hazard':
      return phrasebook.describeHazard(
        phrasebook.hazards[announcement.hazard.type],
        describeDistance(announcement.distanceM, options, { isAfterPreposition: true }),
      );
    case 'off_route':
      return phrasebook.describeOffRoute(describeDistance(announcement.distanceM, options));
    case 'on_route':
      return announcement.reason === 'skipped'
        ? phrasebook.describeSkip(describeDistance(announcement.distanceM, options))
        : phrasebook[announcement.reason];
    case 'wrong_way':
      return phrasebook.wrongWay;
    case 'gps_lost':
      return phrasebook.weakSignal;
  }
}

export function composeAnnouncementText(
  announcement: Announcement,
  options: PhraseOptions,
): string {
  return `${capitalizeClause(describeAnnouncement(announcement, options))}.`;
}

export function composeStartText(language: VoiceLanguage): string {
  return `${capitalizeClause(PHRASEBOOKS[language].started)}.`;
}

/** The shortest wording of an instruction, such as "Then take the first exit". */
export function composeThenLabel(instruction: GuidanceInstruction): string {
  const { roundaboutExit } = instruction;
  const clause = roundaboutExit
    ? ENGLISH.describeRoundaboutExit(roundaboutExit)
    : ENGLISH.maneuvers[getManeuver(instruction)];
  return capitalizeClause(ENGLISH.addThen(clause));
}

/** The instruction as the screen shows it, such as "At 52 turn left, toward 47". */
export function composeInstructionLabel(instruction: GuidanceInstruction): string {
  return capitalizeClause(describeInstruction(ENGLISH, instruction));
}
