import {
  DEFAULT_IMPORT_TITLE,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
  type RoutePoint,
} from '@fernmile/contracts';
import { getDistanceM } from '@fernmile/geometry';
import { decodeBuffer } from 'encoding-sniffer';

import { cleanText, truncateText } from '../../../shared/plainText';
import { decompressFile } from './decompressFile';
import type { FileContent } from './formatReaders';
import { InvalidFileError, type RouteFile } from './routeFile';
import { readXmlDocument } from './xmlDocument';

/** A longer break between two segments is reported as a gap. */
const MAX_SEGMENT_BREAK_M = 200;
const MIN_ORIGIN_DISTANCE_M = 500_000;
const MAX_NEAR_SEA_LEVEL_M = 50;

function chooseTitle({ documentName, lineNames }: FileContent): string {
  const [lineName = ''] = lineNames;
  const names = lineNames.length === 1 ? [lineName, documentName] : [documentName, lineName];
  const title = names.map(cleanText).find(({ length }) => length >= MIN_TITLE_LENGTH);
  return truncateText(title ?? DEFAULT_IMPORT_TITLE, MAX_TITLE_LENGTH);
}

function isOrigin([lon, lat]: RoutePoint): boolean {
  return lon === 0 && lat === 0;
}

/** Some receivers record the position 0, 0 while they have no fix. */
function removeEmptyFixes(segments: RoutePoint[][]): RoutePoint[][] {
  const firstFix = segments.flat().find((point) => !isOrigin(point));
  if (!firstFix || getDistanceM(firstFix, [0, 0]) < MIN_ORIGIN_DISTANCE_M) return segments;
  return segments
    .map((segment) => segment.filter((point) => !isOrigin(point)))
    .filter((segment) => segment.length > 0);
}

/** Many tools write 0 for an unknown elevation. It is real only on a line that nears sea level. */
function removePlaceholderElevation(geometry: RoutePoint[]): RoutePoint[] {
  const isNearSeaLevel = geometry.some(
    ([, , elevationM]) =>
      elevationM !== null && elevationM !== 0 && elevationM <= MAX_NEAR_SEA_LEVEL_M,
  );
  if (isNearSeaLevel) return geometry;
  return geometry.map(([lon, lat, elevationM]) => [lon, lat, elevationM === 0 ? null : elevationM]);
}

function findGapIndexes(segments: RoutePoint[][]): number[] {
  const gapIndexes: number[] = [];
  let lastPointIndex = -1;
  for (const [index, segment] of segments.slice(0, -1).entries()) {
    lastPointIndex += segment.length;
    const breakM = getDistanceM(segment[segment.length - 1], segments[index + 1][0]);
    if (breakM > MAX_SEGMENT_BREAK_M) gapIndexes.push(lastPointIndex);
  }
  return gapIndexes;
}

/** Reads a GPX, TCX or KML file, or throws an `InvalidFileError` that names the cause. */
export function parseRouteFile(fileBytes: Uint8Array): RouteFile {
  const xmlBytes = decompressFile(Buffer.from(fileBytes));
  const xmlText = decodeBuffer(xmlBytes, { defaultEncoding: 'utf-8' }).trim();
  if (xmlText === '') throw new InvalidFileError('empty', 'The file is empty.');
  const content = readXmlDocument(xmlText);
  const segments = removeEmptyFixes(content.segments);
  const geometry = removePlaceholderElevation(segments.flat());
  if (!geometry.some((point) => getDistanceM(geometry[0], point) > 0)) {
    throw new InvalidFileError(
      'no_line',
      content.hasWaypoints
        ? 'The file has only waypoints, and no track or route line.'
        : 'The file has no track or route line with two different points.',
    );
  }
  return { title: chooseTitle(content), geometry, gapIndexes: findGapIndexes(segments) };
}
