import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createGraphBuilder,
  createGraphFile,
  type ElevationSource,
  type OsmFeatureHandler,
  type RoadGraph,
} from '@fernmile/routing-engine';
import type { Transaction } from 'sequelize';

import type { RegionRecord } from '../../database/models/region.model';
import { OperatorError } from '../../shared/OperatorError';
import { GRAPH_FILE_NAME } from '../../shared/regionData';
import {
  assembleCatalogRoutes,
  type CatalogChanges,
  findRegionRelationIds,
  type RejectedRelation,
  RouteRelationCollector,
  storeCatalogCandidates,
  synchronizeCatalog,
} from '../catalog';
import { createPlaceWriter } from '../geocoder';
import { createPoiWriter } from '../pois';
import { createMapFeatureWriter } from '../tiles';
import { CoverageGrid } from './CoverageGrid';
import type { ImportContext, ProgressReporter } from './importContext';
import { createStagingArea, publishStagedFiles, removeUnusedFiles } from './importFiles';
import { readOsmExtract } from './osm/readOsmExtract';
import { buildCoverage, runWithImportLock, updateTableStatistics } from './regionImport.repository';

const WRITER_STAGES = [
  { stage: 'Storing points of interest', createWriter: createPoiWriter },
  { stage: 'Storing places and addresses', createWriter: createPlaceWriter },
  { stage: 'Storing the map', createWriter: createMapFeatureWriter },
];

export interface ImportOptions {
  filePath: string;
  name: string;
  elevationSource: ElevationSource;
  markVerified: boolean;
  reportProgress: ProgressReporter;
}

interface ImportResult {
  catalogChanges: CatalogChanges;
  rejectedRelations: RejectedRelation[];
  /** Share of the graph's points that have an elevation, from 0 to 1. */
  elevationShare: number;
}

/** A function of its own, so that the builder's memory is free before the later stages run. */
async function readRoadGraph(
  { filePath, elevationSource, reportProgress }: ImportOptions,
  coverageGrid: CoverageGrid,
  otherHandlers: OsmFeatureHandler[],
): Promise<RoadGraph> {
  const graphBuilder = createGraphBuilder({ elevationSource });
  reportProgress('Reading the extract', 0);
  await readOsmExtract(filePath, [graphBuilder, coverageGrid, ...otherHandlers], (progress) =>
    reportProgress('Reading the extract', progress),
  );
  if (coverageGrid.isEmpty) {
    throw new OperatorError(
      `Cannot import ${filePath}: it holds no road, path or waterway. It may be truncated.`,
    );
  }
  reportProgress('Building the routing graph');
  return graphBuilder.buildGraph();
}

function getElevationShare({ pointElevationsM }: RoadGraph): number {
  return pointElevationsM.filter(Number.isFinite).length / Math.max(1, pointElevationsM.length);
}

/** Deletes the region with its rows in every table, and returns the route relations that it had. */
async function deleteRegion(
  { database }: ImportContext,
  region: RegionRecord,
  transaction: Transaction,
): Promise<string[]> {
  const relationIds = await findRegionRelationIds(database, region.id, transaction);
  await region.destroy({ transaction });
  return relationIds;
}

async function runImport(context: ImportContext, options: ImportOptions): Promise<ImportResult> {
  const { database, clock } = context;
  const { name, elevationSource, markVerified, reportProgress } = options;
  const staging = await createStagingArea(context);
  const writers = WRITER_STAGES.map(({ createWriter }) =>
    createWriter({ ...staging, elevationSource }),
  );
  const coverageGrid = new CoverageGrid();
  const relationCollector = new RouteRelationCollector();

  const graph = await readRoadGraph(options, coverageGrid, [relationCollector, ...writers]);
  const graphPath = path.join(staging.outputDirectory, GRAPH_FILE_NAME);
  await writeFile(graphPath, createGraphFile(graph), { flush: true });
  reportProgress('Assembling signposted routes');
  const { routes, rejectedRelations } = assembleCatalogRoutes(
    graph,
    relationCollector.getRelations(),
  );
  const coverage = await buildCoverage(database, coverageGrid.getCellRuns());
  const bbox = coverageGrid.getBoundingBox();
  const replacedRegion = await database.models.Region.findOne({ where: { name } });

  const catalogChanges = await database.sequelize.transaction(async (transaction) => {
    const { id: regionId } = await database.models.Region.create(
      { name, importId: staging.importId, bbox, coverage, importedAt: clock.getNow() },
      { transaction },
    );
    const publication = { database, transaction, regionId, bbox };
    for (const [index, writer] of writers.entries()) {
      reportProgress(WRITER_STAGES[index].stage);
      await writer.publishData(publication);
    }
    await storeCatalogCandidates(publication, {
      graph,
      routes,
      markVerified,
      reportProgress: (progress) => reportProgress('Storing signposted routes', progress),
    });

    reportProgress('Publishing');
    const relationIds = [
      ...(await findRegionRelationIds(database, regionId, transaction)),
      ...(replacedRegion ? await deleteRegion(context, replacedRegion, transaction) : []),
    ];
    await publishStagedFiles(context, staging);
    // Last, because it locks rows that members' requests also write.
    return synchronizeCatalog({ database, transaction, now: clock.getNow() }, relationIds);
  });
  await updateTableStatistics(database);
  return { catalogChanges, rejectedRelations, elevationShare: getElevationShare(graph) };
}

function changeRegions<Result>(
  context: ImportContext,
  reportProgress: ProgressReporter,
  action: () => Promise<Result>,
): Promise<Result> {
  return runWithImportLock(
    context.database,
    () => reportProgress('Waiting for another import to end'),
    async () => {
      await removeUnusedFiles(context);
      return action().finally(() => removeUnusedFiles(context));
    },
  );
}

/**
 * Imports an extract, replacing the region of the same name. One transaction publishes everything,
 * so running servers see either the previous data or the new data.
 */
export function importRegion(
  context: ImportContext,
  options: ImportOptions,
): Promise<ImportResult> {
  return changeRegions(context, options.reportProgress, () => runImport(context, options));
}

export function removeRegion(
  context: ImportContext,
  { name, reportProgress }: Pick<ImportOptions, 'name' | 'reportProgress'>,
): Promise<CatalogChanges> {
  const { database, clock } = context;
  return changeRegions(context, reportProgress, () =>
    database.sequelize.transaction(async (transaction) => {
      const region = await database.models.Region.findOne({ where: { name }, transaction });
      if (!region) {
        throw new OperatorError(`No region is named "${name}". See: npm run cli -- list-regions`);
      }
      const relationIds = await deleteRegion(context, region, transaction);
      return synchronizeCatalog({ database, transaction, now: clock.getNow() }, relationIds);
    }),
  );
}
