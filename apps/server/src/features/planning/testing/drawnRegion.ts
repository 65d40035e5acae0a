import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { toLatLon } from '@fernmile/geometry';
import { createGraphFile } from '@fernmile/routing-engine';

import { buildTestNetwork } from '../../../../../../packages/routing-engine/src/testing';
import { getRegionDirectory, GRAPH_FILE_NAME } from '../../../shared/regionData';
import { createPlanRequest } from './planRequests';

const DIAGRAM = `A---B
                 C---D`;
// prettier-ignore
const COVERAGE = { type: 'MultiPolygon', coordinates: [[[[9, 49], [11, 49], [11, 51], [9, 51], [9, 49]]]] };

function buildNetwork(wayNames) {
  const ways = Object.fromEntries(wayNames.map((name) => [name, { highway: 'residential', name }]));
  return buildTestNetwork({ diagram: DIAGRAM, ways });
}

/** From A to B: 200 m on way `AB`, or 300 m on way `ACDB`. */
export const DRAWN_REQUEST = createPlanRequest({
  waypoints: ['A', 'B'].map((name) => toLatLon(buildNetwork([]).getPosition(name))),
});

export function createDrawnGraphFile(wayNames) {
  return createGraphFile(buildNetwork(wayNames).graph);
}

/** Does what an import does for routing, without the map and the catalog. */
export async function publishDrawnRegion({ config, database }, wayNames, name = 'Drawn') {
  const importId = randomUUID();
  const filePath = path.join(getRegionDirectory(config.dataDirectory, importId), GRAPH_FILE_NAME);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, createDrawnGraphFile(wayNames));
  const { Region } = database.models;
  await Region.destroy({ where: { name } });
  await Region.create({
    name,
    importId,
    bbox: [9, 49, 11, 51],
    coverage: COVERAGE,
    importedAt: new Date(),
  });
  return filePath;
}
