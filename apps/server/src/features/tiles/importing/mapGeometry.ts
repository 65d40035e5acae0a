import type { OsmWay } from '@fernmile/routing-engine';

import { type MapPoint, projectPosition } from '../webMercator';

/** The projected parts of `way` between the nodes that the extract lacks. */
export function projectWay({ positions }: OsmWay): MapPoint[][] {
  const lines: MapPoint[][] = [[]];
  for (const position of positions) {
    if (position) lines[lines.length - 1].push(projectPosition(position));
    else lines.push([]);
  }
  return lines.filter((line) => line.length >= 2);
}

export function getMapDistanceM(from: MapPoint, to: MapPoint): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

export function getRingAreaM2(ring: MapPoint[]): number {
  let doubleAreaM2 = 0;
  for (let index = 1; index < ring.length; index++) {
    doubleAreaM2 += (ring[index][0] - ring[index - 1][0]) * (ring[index][1] + ring[index - 1][1]);
  }
  return Math.abs(doubleAreaM2) / 2;
}

// Geometries are written as hexadecimal EWKB, which is several times faster to produce than text.

/** The byte order, the geometry type with its SRID flag, and SRID 3857. */
const POINT_HEADER = '0101000020110f0000';
const LINE_STRING_HEADER = '0102000020110f0000';
const MULTI_POLYGON_HEADER = '0106000020110f0000';
const NESTED_POLYGON_HEADER = '0103000000';

function formatLength({ length }: unknown[]): string {
  const bytes = Buffer.allocUnsafe(4);
  bytes.writeUInt32LE(length);
  return bytes.toString('hex');
}

function formatCoordinates(points: MapPoint[]): string {
  const bytes = Buffer.allocUnsafe(16 * points.length);
  for (let index = 0; index < points.length; index++) {
    bytes.writeDoubleLE(points[index][0], 16 * index);
    bytes.writeDoubleLE(points[index][1], 16 * index + 8);
  }
  return bytes.toString('hex');
}

function formatPointList(points: MapPoint[]): string {
  return formatLength(points) + formatCoordinates(points);
}

function formatNestedPolygon(rings: MapPoint[][]): string {
  return NESTED_POLYGON_HEADER + formatLength(rings) + rings.map(formatPointList).join('');
}

export function formatPoint(point: MapPoint): string {
  return POINT_HEADER + formatCoordinates([point]);
}

export function formatLineString(line: MapPoint[]): string {
  return LINE_STRING_HEADER + formatPointList(line);
}

export function formatMultiPolygon(polygons: MapPoint[][][]): string {
  return MULTI_POLYGON_HEADER + formatLength(polygons) + polygons.map(formatNestedPolygon).join('');
}
