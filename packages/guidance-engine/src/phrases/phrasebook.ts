import type { HazardType, InstructionType } from '@fernmile/contracts';

export type Maneuver =
  Exclude<InstructionType, 'start'> | 'sharp_left' | 'sharp_right' | 'keep_left' | 'keep_right';

export type DistanceUnit = 'm' | 'km' | 'ft' | 'mi';

/** The wording of one language. Clauses start in lower case and have no final period. */
export interface Phrasebook {
  maneuvers: Record<Maneuver, string>;
  hazards: Record<HazardType, string>;
  /** `isAfterPreposition` selects the dative in German. */
  formatDistance(amount: number, unit: DistanceUnit, isAfterPreposition: boolean): string;
  describeRoundaboutExit(exitNumber: number): string;
  addRoundabout(clause: string): string;
  addStreet(clause: string, streetName: string): string;
  addNode(clause: string, nodeRef: string): string;
  addNextNode(clause: string, nextNodeRef: string): string;
  addDistance(clause: string, distance: string): string;
  addThen(clause: string): string;
  describeHazard(hazard: string, distance: string): string;
  describeOffRoute(distance: string): string;
  describeSkip(distance: string): string;
  started: string;
  arrived: string;
  joined: string;
  returned: string;
  repeating: string;
  wrongWay: string;
  weakSignal: string;
}

export function formatWithDecimalComma(amount: number): string {
  return String(amount).replace('.', ',');
}
