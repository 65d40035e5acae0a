import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBoxCenter,
  type Position,
} from '@fernmile/geometry';

import type { GazetteerArea, GazetteerPlace } from '../gazetteer';
import { GENERIC_DIVISION_TYPE } from '../searchKeys';
import { getProperName } from './divisionNames';
import { getPointSetBox } from './pointSetBox';
import { getTotalPopulation, type Town } from './towns';

const DIVISION_PENALTY = 0.9;
const MIN_NAMESAKE_POPULATION = 20_000;
/** Cut from each side of a division: remote islands, and towns that have a wrong division code. */
const OUTLIER_SHARE = 0.01;
const TOWN_MARGIN_M = 8000;

function removeOutliers(positions: Position[], axis: 0 | 1): Position[] {
  const outlierCount = Math.floor(positions.length * OUTLIER_SHARE);
  return positions
    .toSorted((first, second) => first[axis] - second[axis])
    .slice(outlierCount, positions.length - outlierCount);
}

/** The data has no outlines of divisions, so the box encloses the division's towns. */
function getDivisionBox(towns: Town[]): BoundingBox {
  const positions = removeOutliers(
    removeOutliers(
      towns.map(({ position }) => position),
      0,
    ),
    1,
  );
  return expandBoundingBox(getPointSetBox(positions), TOWN_MARGIN_M);
}

/** A division ranks below a city of the same name inside it. */
function getDivisionImportance(properNames: string[], towns: Town[]): number {
  const namesakes = towns.filter(
    ({ names, population }) =>
      population >= MIN_NAMESAKE_POPULATION &&
      properNames.includes(getProperName(names[0]).replace(/ city$/, '')),
  );
  return (
    Math.log10(getTotalPopulation(namesakes.length > 0 ? namesakes : towns)) - DIVISION_PENALTY
  );
}

export function buildDivisionPlace(
  names: string[],
  towns: Town[],
  area: GazetteerArea,
): GazetteerPlace {
  const bbox = getDivisionBox(towns);
  const properNames = [...new Set(names.map(getProperName))];
  return {
    names: [...names, ...properNames, `${properNames[0]} ${GENERIC_DIVISION_TYPE}`],
    featureType: 'region',
    importance: getDivisionImportance(properNames, towns),
    position: getBoundingBoxCenter(bbox),
    bbox,
    area,
  };
}
