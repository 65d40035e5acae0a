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
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getRingAreaM2(ring: MapPoint[]): number {
  let doubleAreaM2 = 0;
  for (let index = 1; index < ring.length; index++) {
    doubleAreaM2 += (ring[index][0] - ring[index - 1][0]) * (ring[index][1] + ring[index - 1][1]);
  }
  return Math.abs(doubleAreaM2) / 2;
}

function formatCoordinates(point: MapPoint): string {
  return `${Math.round(point[0] * 10) / 10} ${Math.round(point[1] * 10) / 10}`;
}

function formatPointList(points: MapPoint[]): string {
  return `(${points.map(formatCoordinates).join(',')})`;
}

export function formatPoint(point: MapPoint): string {
  return `SRID=3857;POINT(${formatCoordinates(point)})`;
}

export function formatLineString(line: MapPoint[]): string {
  return `SRID=3857;LINESTRING${formatPointList(line)}`;
}

export function formatMultiPolygon(polygons: MapPoint[][][]): string {
  const polygonTexts = polygons.map((rings) => `(${rings.map(formatPointList).join(',')})`);
  return `SRID=3857;MULTIPOLYGON(${polygonTexts.join(',')})`;
}
