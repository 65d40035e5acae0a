import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { Op } from 'sequelize';

import { OperatorError } from '../../shared/OperatorError';
import { getRegionDirectory } from '../../shared/regionData';
import type { ImportContext } from './importContext';

interface StagingArea {
  importId: string;
  spoolDirectory: string;
  outputDirectory: string;
}

function getStagingDirectory({ config }: ImportContext, importId: string): string {
  return `${getRegionDirectory(config.dataDirectory, importId)}.partial`;
}

export async function createStagingArea(context: ImportContext): Promise<StagingArea> {
  const { id: importId } = await context.database.models.RegionImport.create({});
  const spoolDirectory = path.join(getStagingDirectory(context, importId), 'spool');
  const outputDirectory = path.join(getStagingDirectory(context, importId), 'output');
  try {
    await mkdir(spoolDirectory, { recursive: true });
    await mkdir(outputDirectory);
  } catch (error) {
    throw new OperatorError(`Cannot write to DATA_DIRECTORY: ${(error as Error).message}`);
  }
  return { importId, spoolDirectory, outputDirectory };
}

export async function publishStagedFiles(
  context: ImportContext,
  staging: StagingArea,
): Promise<void> {
  const regionDirectory = getRegionDirectory(context.config.dataDirectory, staging.importId);
  await rename(staging.outputDirectory, regionDirectory);
  await rm(getStagingDirectory(context, staging.importId), { recursive: true });
}

/** Deletes the files of replaced, removed, failed and interrupted imports. Needs the import lock. */
export async function removeUnusedFiles(context: ImportContext): Promise<void> {
  const { Region, RegionImport } = context.database.models;
  const regions = await Region.findAll({ attributes: ['importId'] });
  const unusedImports = await RegionImport.findAll({
    where: { id: { [Op.notIn]: regions.map(({ importId }) => importId) } },
  });
  for (const unusedImport of unusedImports) {
    const directories = [
      getStagingDirectory(context, unusedImport.id),
      getRegionDirectory(context.config.dataDirectory, unusedImport.id),
    ];
    const results = await Promise.allSettled(
      directories.map((directory) => rm(directory, { recursive: true, force: true })),
    );
    // After a failure the row stays, so that the next import retries.
    if (results.every(({ status }) => status === 'fulfilled')) await unusedImport.destroy();
  }
}
