import { MAX_IMPORT_POINT_COUNT, type RoutePoint } from '@fernmile/contracts';

import { truncateText } from '../../../shared/plainText';
import { InvalidFileError } from './routeFile';

const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const MAX_QUOTED_VALUE_LENGTH = 30;

/** Returns NaN for anything but a decimal number. Some tools write their locale's decimal comma. */
function parseDecimal(text = ''): number {
  const trimmedText = text.trim();
  return /^[\d.,e+-]+$/i.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

function parseCoordinate(name: string, limitDeg: number, text = ''): number {
  const valueDeg = parseDecimal(text);
  if (Math.abs(valueDeg) <= limitDeg) return valueDeg;
  throw new InvalidFileError(
    'invalid_coordinate',
    `A point has the ${name} "${truncateText(text, MAX_QUOTED_VALUE_LENGTH)}", which is not a number from -${limitDeg} to ${limitDeg}.`,
  );
}

export function checkPointCount(pointCount: number): void {
  if (pointCount <= MAX_IMPORT_POINT_COUNT) return;
  throw new InvalidFileError(
    'too_many_points',
    `The file has more than ${MAX_IMPORT_POINT_COUNT.toLocaleString('en')} points. Split or simplify it.`,
  );
}

/** Collects and validates the points of one kind of line in a file. */
export class SegmentList {
  readonly segments: RoutePoint[][] = [];
  pointCount = 0;
  private openSegment: RoutePoint[] = [];

  addPoint(lonText?: string, latText?: string, elevationText?: string): void {
    checkPointCount(++this.pointCount);
    const elevationM = parseDecimal(elevationText);
    if (this.openSegment.length === 0) this.segments.push(this.openSegment);
    this.openSegment.push([
      parseCoordinate('longitude', 180, lonText),
      parseCoordinate('latitude', 90, latText),
      // Devices write values such as -32768 for an unknown height.
      elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null,
    ]);
  }

  endSegment(): void {
    this.openSegment = [];
  }
}
