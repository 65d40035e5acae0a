import { randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import { getBoundingBox, getDestination } from '@fernmile/geometry';

import { getRegionDirectory } from '../../../shared/regionData';
import { createMapFeatureWriter } from '../importing/MapFeatureWriter';

/** The position `eastM` and `northM` from `origin`. */
export function getOffsetPosition(origin, [eastM, northM]) {
  return getDestination(getDestination(origin, 90, eastM), 0, northM);
}

/** A closed, counterclockwise ring of offsets. */
export function buildSquare(radiusM) {
  // prettier-ignore
  return [[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]].map(([x, y]) => [x * radiusM, y * radiusM]);
}

/**
 * Imports, or replaces, a region that covers 2 km by 2 km around `origin`. Each of `ways` and
 * `areas` is `{ tags, offsets }`, with offsets in meters from `origin`.
 */
export async function publishTestMap(
  { database, config },
  { origin, name = String(origin), ways = [], areas = [], getElevationM = () => null },
) {
  const toPositions = (offsets) =>
    offsets.map((offset) => offset && getOffsetPosition(origin, offset));
  const importId = randomUUID();
  const writer = createMapFeatureWriter({
    spoolDirectory: await mkdtemp(path.join(config.dataDirectory, 'spool-')),
    outputDirectory: getRegionDirectory(config.dataDirectory, importId),
    elevationSource: { getElevationM },
  });
  for (const { tags, offsets } of ways) writer.handleWay({ tags, positions: toPositions(offsets) });
  for (const { tags, offsets } of areas) {
    writer.handleArea({ tags, polygons: [[{ positions: toPositions(offsets) }]] });
  }

  const outline = toPositions(buildSquare(1000));
  const bbox = getBoundingBox(outline);
  const coverage = { type: 'MultiPolygon', coordinates: [[outline]] };
  await database.sequelize.transaction(async (transaction) => {
    await database.models.Region.destroy({ where: { name }, transaction });
    const region = await database.models.Region.create(
      { name, importId, bbox, coverage, importedAt: new Date() },
      { transaction },
    );
    await writer.publishData({ database, transaction, regionId: region.id, bbox });
  });
}
