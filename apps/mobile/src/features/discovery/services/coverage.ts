import type { Place, Region } from '@fernmile/contracts';
import {
  type BoundingBox,
  containsPosition,
  getBoundingBox,
  getDistanceM,
  type Position,
  toPosition,
} from '@fernmile/geometry';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

export function isPositionCovered(regions: Region[], [lon, lat]: Position): boolean {
  return regions.some(({ coverage }) => booleanPointInPolygon([lon, lat], coverage));
}

export function findNearestRegion(regions: Region[], position: Position): Region | undefined {
  const distancesM = regions.map(({ center }) => getDistanceM(toPosition(center), position));
  return regions[distancesM.indexOf(Math.min(...distancesM))];
}

/** An operator's name for a region is often that of its file: "prince-edward-island". */
function formatRegionName(name: string): string {
  if (name !== name.toLowerCase()) return name;
  return name
    .split(/[-_ ]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** Leaves out remote islets, which would make the box mostly sea. */
function getMainBox({ coverage, center, bbox }: Region): BoundingBox {
  const partBoxes = coverage.coordinates.map(([outerRing]) =>
    getBoundingBox(outerRing.map(([lon, lat]) => [lon, lat])),
  );
  return partBoxes.find((partBox) => containsPosition(partBox, toPosition(center))) ?? bbox;
}

export function toRegionPlace(region: Region): Place {
  return {
    ...region.center,
    name: formatRegionName(region.name),
    regionName: '',
    featureType: 'region',
    bbox: getMainBox(region),
  };
}
