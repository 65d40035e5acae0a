import type { Hazard } from '@fernmile/contracts';

import type { GuidanceInstruction } from '../route/guidanceRoute';

/** Each instruction is announced in `advance`, and again when it is `imminent`. */
export type AnnouncementStage = 'advance' | 'imminent';

export interface InstructionAnnouncement {
  announcementType: 'instruction';
  instruction: GuidanceInstruction;
  stage: AnnouncementStage;
  distanceM: number;
  /** An earlier turn has been announced and is still ahead. */
  isAfterPendingTurn: boolean;
  /** The next instruction, when it is too close for an advance announcement of its own. */
  thenInstruction?: GuidanceInstruction;
}

export type Announcement =
  | InstructionAnnouncement
  | { announcementType: 'hazard'; hazard: Hazard; distanceM: number }
  | { announcementType: 'off_route'; distanceM: number }
  | { announcementType: 'on_route'; reason: 'joined' | 'returned' | 'repeating' }
  | { announcementType: 'on_route'; reason: 'skipped'; distanceM: number }
  | { announcementType: 'wrong_way' }
  | { announcementType: 'gps_lost' };

/** What the alerts-only voice mode still speaks: everything except turns and the approach to the finish. */
export function isAlert(announcement: Announcement): boolean {
  if (announcement.announcementType !== 'instruction') return true;
  return announcement.instruction.type === 'arrive' && announcement.stage === 'imminent';
}
