import { getWaypointErrorDetails } from '@fernmile/routing-engine';

import { ApiError } from '../../shared/ApiError';
import type { RegionCoverage } from './coverage.repository';

/** The regions that cover every waypoint: more than one where extracts overlap, and never none. */
export function selectCoveringRegions(
  regions: readonly RegionCoverage[],
  waypointCount: number,
): readonly RegionCoverage[] {
  let coveringRegions = regions;
  for (let index = 0; index < waypointCount; index++) {
    const ownRegion = regions.find(({ coveredIndexes }) => coveredIndexes.includes(index));
    if (!ownRegion) {
      throw new ApiError(
        'outside_coverage',
        `Waypoint ${index + 1} is outside every imported region`,
        getWaypointErrorDetails(index),
      );
    }
    const [previousRegion] = coveringRegions;
    coveringRegions = coveringRegions.filter(({ coveredIndexes }) =>
      coveredIndexes.includes(index),
    );
    if (coveringRegions.length === 0) {
      throw new ApiError(
        'different_regions',
        `Waypoint ${index} is in region "${previousRegion.name}" and waypoint ${index + 1} is in region "${ownRegion.name}". A route must stay within one region`,
        getWaypointErrorDetails(index),
      );
    }
  }
  return coveringRegions;
}

/** The region that covers the most positions, if any covers one. */
export function selectBestRegion(regions: readonly RegionCoverage[]): RegionCoverage | undefined {
  return regions
    .filter(({ coveredIndexes }) => coveredIndexes.length > 0)
    .sort((first, second) => second.coveredIndexes.length - first.coveredIndexes.length)
    .at(0);
}
