import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { loadGraphFile } from '@fernmile/routing-engine';

import {
  type ImportContext,
  importRegion,
} from '../../../../apps/server/src/features/region-import';
import { getRegionDirectory, GRAPH_FILE_NAME } from '../../../../apps/server/src/shared/regionData';
import { SYNTHETIC_ELEVATION } from './syntheticElevation';

const SAMPLE_DIRECTORY = path.join(import.meta.dirname, '../../../sample-data');

interface SampleRegion {
  name: string;
  filePath: string;
}

export const SAMPLE_REGIONS = {
  monaco: { name: 'Monaco', filePath: path.join(SAMPLE_DIRECTORY, 'monaco.osm.pbf') },
  victoria: { name: 'Seychelles', filePath: path.join(SAMPLE_DIRECTORY, 'victoria.osm.pbf') },
};

async function importSampleRegion(context: ImportContext, region: SampleRegion): Promise<void> {
  console.log(`Importing the sample region ${region.name}`);
  await importRegion(context, {
    ...region,
    elevationSource: SYNTHETIC_ELEVATION,
    markVerified: true,
    reportProgress: () => undefined,
  });
}

async function hasUsableGraph({ config }: ImportContext, importId: string): Promise<boolean> {
  const graphPath = path.join(getRegionDirectory(config.dataDirectory, importId), GRAPH_FILE_NAME);
  try {
    loadGraphFile(new Uint8Array(await readFile(graphPath)).buffer);
    return true;
  } catch {
    return false;
  }
}

/**
 * Imports the sample regions on the first run. Later runs import one again only when its graph file
 * is missing or outdated, as in a fresh clone that finds the database of an earlier one.
 */
export async function importSampleRegions(
  context: ImportContext,
  isFirstRun: boolean,
): Promise<void> {
  for (const region of Object.values(SAMPLE_REGIONS)) {
    const stored = await context.database.models.Region.findOne({ where: { name: region.name } });
    const isImportDue = stored ? !(await hasUsableGraph(context, stored.importId)) : isFirstRun;
    if (isImportDue) await importSampleRegion(context, region);
  }
}
