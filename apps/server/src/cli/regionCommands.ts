import path from 'node:path';

import { type Command, InvalidArgumentError } from 'commander';

import type { CatalogChanges, RejectedRelation } from '../features/catalog';
import {
  createSrtmElevationSource,
  type ImportContext,
  importRegion,
  NO_ELEVATION,
  removeRegion,
} from '../features/region-import';
import { cleanText } from '../shared/plainText';
import { runWithContext } from './commandContext';
import { createProgressPrinter } from './progress';

const MAX_REGION_NAME_LENGTH = 80;
/** Below this, a tile is probably missing. Voids alone cost a few percent. */
const EXPECTED_ELEVATION_SHARE = 0.9;

const REJECTION_LABELS: Record<RejectedRelation['reason'], string> = {
  gap: 'has a gap',
  branches: 'is a network of branches',
  too_short: 'is too short within this extract',
};

interface ImportArguments {
  name: string;
  elevation?: string;
  markVerified?: boolean;
  listRejected?: boolean;
}

function parseRegionName(input: string): string {
  const name = cleanText(input);
  if (name.length > 0 && name.length <= MAX_REGION_NAME_LENGTH) return name;
  throw new InvalidArgumentError(`Expected 1 to ${MAX_REGION_NAME_LENGTH} characters.`);
}

/** npm runs scripts in the repository root, and records the caller's directory in `INIT_CWD`. */
function resolveCallerPath(input: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', input);
}

function formatCatalogChanges({ added, updated, unchanged, withdrawn }: CatalogChanges): string {
  return `Signposted routes: ${added} added, ${updated} updated, ${unchanged} unchanged, ${withdrawn} withdrawn.`;
}

function printRejectedRelations(relations: RejectedRelation[], listsEach: boolean): void {
  if (relations.length === 0) return;
  const hint = listsEach ? '' : ' To see why, add --list-rejected.';
  console.log(`Route relations not published: ${relations.length}.${hint}`);
  if (!listsEach) return;
  for (const { id, name, reason } of relations) {
    console.log(`  relation ${id} "${name}" ${REJECTION_LABELS[reason]}`);
  }
}

async function runImportCommand(
  context: ImportContext,
  filePath: string,
  { name, elevation, markVerified = false, listRejected = false }: ImportArguments,
): Promise<void> {
  const reportProgress = createProgressPrinter();
  const { catalogChanges, rejectedRelations, elevationShare } = await importRegion(context, {
    filePath,
    name,
    elevationSource: elevation ? createSrtmElevationSource(elevation) : NO_ELEVATION,
    markVerified,
    reportProgress,
  });
  reportProgress('Done');
  console.log(`Imported region "${name}". ${formatCatalogChanges(catalogChanges)}`);
  printRejectedRelations(rejectedRelations, listRejected);
  if (elevationShare >= EXPECTED_ELEVATION_SHARE) return;
  console.warn(
    elevation
      ? `The tiles in ${elevation} cover ${Math.floor(elevationShare * 100)}% of the region's ways. Elsewhere, elevation is unknown.`
      : 'Elevation is unknown in this region. To add it, import again with --elevation DIRECTORY.',
  );
}

async function printRegions({ database }: ImportContext): Promise<void> {
  const regions = await database.models.Region.findAll({ order: ['name'] });
  if (regions.length === 0) console.log('No region is imported.');
  const nameWidth = Math.max(...regions.map(({ name }) => name.length));
  for (const { name, importedAt, bbox } of regions) {
    const bounds = bbox.map((degrees) => degrees.toFixed(2)).join(',');
    console.log(`${name.padEnd(nameWidth)}  imported ${importedAt.toISOString()}  bbox ${bounds}`);
  }
}

async function runRemoveCommand(context: ImportContext, name: string): Promise<void> {
  const changes = await removeRegion(context, { name, reportProgress: createProgressPrinter() });
  console.log(`Removed region "${name}". ${formatCatalogChanges(changes)}`);
}

export function registerRegionCommands(program: Command): void {
  program
    .command('import-region')
    .description('import a region, or replace the one of the same name')
    .argument('<file>', 'OpenStreetMap extract (.osm.pbf)', resolveCallerPath)
    .requiredOption('--name <name>', 'name of the region, which users see', parseRegionName)
    .option('--elevation <directory>', 'directory of SRTM tiles', resolveCallerPath)
    .option('--mark-verified', 'verify each signposted route that is wholly on open ways')
    .option('--list-rejected', 'list the route relations that are not published, with the reason')
    .action((filePath: string, importArguments: ImportArguments) =>
      runWithContext((context) => runImportCommand(context, filePath, importArguments)),
    );
  program
    .command('list-regions')
    .description('list the imported regions')
    .action(() => runWithContext(printRegions));
  program
    .command('remove-region')
    .description('remove a region and withdraw its signposted routes')
    .argument('<name>', 'name of the region', parseRegionName)
    .action((name: string) => runWithContext((context) => runRemoveCommand(context, name)));
}
