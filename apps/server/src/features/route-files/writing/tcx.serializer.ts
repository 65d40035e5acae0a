// Elements follow the order and the length limits of the TrainingCenterDatabase v2 schema.

import type {
  HazardType,
  Instruction,
  InstructionType,
  Route,
  RoutePoint,
} from '@fernmile/contracts';
import { findSegmentIndex, getCumulativeDistancesM } from '@fernmile/geometry';

import { cleanText, truncateText } from '../../../shared/plainText';
import {
  formatLat,
  formatLon,
  formatRootTag,
  formatTextElement,
  joinLines,
  XML_DECLARATION,
} from './xmlText';

const NAMESPACE = 'http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2';
const SCHEMA_URL = 'http://www.garmin.com/xmlschemas/TrainingCenterDatabasev2.xsd';
const MAX_COURSE_NAME_LENGTH = 15;
const MAX_POINT_NAME_LENGTH = 10;

type PointType = 'Generic' | 'Left' | 'Right' | 'Straight' | 'Danger';

const TURNS_BY_INSTRUCTION_TYPE: Record<InstructionType, { pointType: PointType; name: string }> = {
  start: { pointType: 'Generic', name: 'Start' },
  left: { pointType: 'Left', name: 'Left' },
  right: { pointType: 'Right', name: 'Right' },
  slight_left: { pointType: 'Left', name: 'Bear left' },
  slight_right: { pointType: 'Right', name: 'Bear right' },
  straight: { pointType: 'Straight', name: 'Straight' },
  u_turn: { pointType: 'Generic', name: 'U-turn' },
  arrive: { pointType: 'Generic', name: 'Finish' },
};

const NAMES_BY_HAZARD_TYPE: Record<HazardType, string> = {
  ferry: 'Ferry',
  ford: 'Ford',
  steps: 'Steps',
  dismount: 'Dismount',
  demanding_path: 'Demanding',
  lock: 'Lock',
  portage: 'Portage',
  closure: 'Closure',
};

interface Trackpoint {
  point: RoutePoint;
  distanceM: number;
  time: string;
}

interface CoursePoint {
  atDistanceM: number;
  pointType: PointType;
  name: string;
  notes?: string;
}

/** The format requires times. They follow the route's estimated pace, and are not recorded ones. */
function buildTrackpoints(route: Route, distancesM: Float64Array): Trackpoint[] {
  const startMs = Date.parse(route.createdAt.slice(0, 'YYYY-MM-DD'.length));
  const msPerMeter = (route.durationS * 1000) / Math.max(1, route.distanceM);
  return route.geometry.map((point, index) => ({
    point,
    distanceM: distancesM[index],
    time: new Date(startMs + distancesM[index] * msPerMeter).toISOString(),
  }));
}

function toCoursePoint(instruction: Instruction): CoursePoint {
  const { type, atDistanceM, text, streetName, roundaboutExit, nodeRef, nextNodeRef } = instruction;
  const turn = { ...TURNS_BY_INSTRUCTION_TYPE[type], atDistanceM, notes: text };
  if (nodeRef && nextNodeRef) return { ...turn, name: `${nodeRef} to ${nextNodeRef}` };
  if (roundaboutExit) return { ...turn, name: `Exit ${roundaboutExit}` };
  return streetName && turn.pointType !== 'Generic' ? { ...turn, name: streetName } : turn;
}

function listCoursePoints({ instructions, hazards }: Route): CoursePoint[] {
  const hazardPoints = hazards.map(({ type, atDistanceM }): CoursePoint => ({
    atDistanceM,
    pointType: 'Danger',
    name: NAMES_BY_HAZARD_TYPE[type],
  }));
  return [...instructions.map(toCoursePoint), ...hazardPoints].sort(
    (first, second) => first.atDistanceM - second.atDistanceM,
  );
}

function formatName(name: string, maxLength: number): string {
  return formatTextElement('Name', truncateText(cleanText(name), maxLength, ''));
}

function formatPosition(elementName: string, [lon, lat]: RoutePoint): string {
  return `<${elementName}><LatitudeDegrees>${formatLat(lat)}</LatitudeDegrees><LongitudeDegrees>${formatLon(lon)}</LongitudeDegrees></${elementName}>`;
}

function formatTrackpoint({ point, distanceM, time }: Trackpoint): string {
  return [
    `<Trackpoint><Time>${time}</Time>`,
    formatPosition('Position', point),
    formatTextElement('AltitudeMeters', point[2]?.toFixed(1)),
    `<DistanceMeters>${distanceM.toFixed(1)}</DistanceMeters></Trackpoint>`,
  ].join('');
}

/** A bike computer finds a course point by the time and position that it shares with a trackpoint. */
function formatCoursePoint(
  { name, pointType, notes }: CoursePoint,
  trackpoint: Trackpoint,
): string {
  return [
    '<CoursePoint>',
    formatName(name, MAX_POINT_NAME_LENGTH),
    `<Time>${trackpoint.time}</Time>`,
    formatPosition('Position', trackpoint.point),
    `<PointType>${pointType}</PointType>`,
    formatTextElement('Notes', notes),
    '</CoursePoint>',
  ].join('');
}

function findNearestPointIndex(distancesM: Float64Array, atDistanceM: number): number {
  const index = findSegmentIndex(distancesM, atDistanceM);
  return atDistanceM - distancesM[index] <= distancesM[index + 1] - atDistanceM ? index : index + 1;
}

export function serializeTcx(route: Route): string {
  const { title, geometry, distanceM, durationS } = route;
  const distancesM = getCumulativeDistancesM(geometry);
  const trackpoints = buildTrackpoints(route, distancesM);
  return joinLines([
    XML_DECLARATION,
    formatRootTag('TrainingCenterDatabase', NAMESPACE, SCHEMA_URL),
    '<Courses>',
    '<Course>',
    formatName(title, MAX_COURSE_NAME_LENGTH),
    '<Lap>',
    `<TotalTimeSeconds>${durationS}</TotalTimeSeconds>`,
    `<DistanceMeters>${distanceM}</DistanceMeters>`,
    formatPosition('BeginPosition', geometry[0]),
    formatPosition('EndPosition', geometry[geometry.length - 1]),
    '<Intensity>Active</Intensity>',
    '</Lap>',
    '<Track>',
    ...trackpoints.map(formatTrackpoint),
    '</Track>',
    formatTextElement('Notes', title),
    ...listCoursePoints(route).map((coursePoint) =>
      formatCoursePoint(
        coursePoint,
        trackpoints[findNearestPointIndex(distancesM, coursePoint.atDistanceM)],
      ),
    ),
    '</Course>',
    '</Courses>',
    '</TrainingCenterDatabase>',
  ]);
}
