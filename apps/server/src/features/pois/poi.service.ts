import type { Poi } from '@fernmile/contracts';
import {
  clampNumber,
  findSegmentIndex,
  getBoundingBox,
  getCumulativeDistancesM,
  getPositionAtDistance,
  type Position,
  projectOntoLine,
} from '@fernmile/geometry';

import type { Database } from '../../database';
import { findPoisNearBoxes, type ImportScope, type NearbyPoi } from './poi.repository';
import { type PoiCandidate, selectPois } from './poiSelection';
import { findPoiType } from './poiTypes';

// The line is queried in chunks, because the bounding box of a whole route is mostly far from it.
// These limits bound the work for any line; beyond 5,000 km, a line gets no further POIs.
const MIN_CHUNK_LENGTH_M = 400;
const MAX_CHUNK_LENGTH_M = 2500;
const MAX_CHUNK_COUNT = 2000;
const MAX_CHUNK_COUNT_PER_POI = 8;

const NOTABLE_SCORE_BONUS = 1;
const NAMED_SCORE_BONUS = 0.5;

interface LineChunk {
  points: Position[];
  /** Distance of each point from the start of the whole line. */
  distancesM: Float64Array;
}

function splitIntoChunks(line: readonly Position[], distancesM: Float64Array): LineChunk[] {
  const lengthM = distancesM[line.length - 1];
  const chunkLengthM = clampNumber(
    lengthM / MAX_CHUNK_COUNT,
    MIN_CHUNK_LENGTH_M,
    MAX_CHUNK_LENGTH_M,
  );
  const chunkCount = Math.min(Math.ceil(lengthM / chunkLengthM), MAX_CHUNK_COUNT);
  return Array.from({ length: chunkCount }, (_value, index) => {
    const startM = index * chunkLengthM;
    const endM = startM + chunkLengthM;
    const points = [
      getPositionAtDistance(line, distancesM, startM),
      ...line.slice(
        findSegmentIndex(distancesM, startM) + 1,
        findSegmentIndex(distancesM, endM) + 1,
      ),
      getPositionAtDistance(line, distancesM, endM),
    ];
    return {
      points,
      distancesM: getCumulativeDistancesM(points).map((distanceM) => startM + distanceM),
    };
  });
}

/** Returns `null` when the line does not come within the POI's radius. */
function locatePoi(nearbyPoi: NearbyPoi, chunks: LineChunk[]): PoiCandidate | null {
  const { osmId, subtype, name, description, isNotable, lon, lat, radiusM, boxIndexes } = nearbyPoi;
  const [{ offsetM, distanceAlongM }] = boxIndexes
    .slice(0, MAX_CHUNK_COUNT_PER_POI)
    .map((index) => projectOntoLine([lon, lat], chunks[index].points, chunks[index].distancesM))
    // Rounded, so that the first of two passes along one way wins.
    .sort((first, second) => Math.round(first.offsetM) - Math.round(second.offsetM));
  const poiType = findPoiType(subtype);
  if (!poiType || offsetM > radiusM) return null;
  const { category, importance, defaultName = subtype } = poiType;
  const bonus = (isNotable ? NOTABLE_SCORE_BONUS : 0) + (name ? NAMED_SCORE_BONUS : 0);
  return {
    poi: {
      id: osmId,
      name: name ?? defaultName,
      category,
      subtype,
      lat,
      lon,
      distanceAlongM: Math.floor(distanceAlongM),
      ...(description && { description }),
    },
    score: importance.score + bonus - offsetM / radiusM,
    spacingM: importance.spacingM,
  };
}

/** The POIs worth listing along a line of at least two points, in travel order. */
export async function findRoutePois(
  database: Database,
  geometry: readonly Position[],
  scope?: ImportScope,
): Promise<Poi[]> {
  const distancesM = getCumulativeDistancesM(geometry);
  const chunks = splitIntoChunks(geometry, distancesM);
  const boxes = chunks.map(({ points }) => getBoundingBox(points));
  const nearbyPois = await findPoisNearBoxes(database, boxes, scope);
  const candidates = nearbyPois.flatMap((nearbyPoi) => locatePoi(nearbyPoi, chunks) ?? []);
  return selectPois(candidates, distancesM[geometry.length - 1]);
}
