import { type FileHandle, open } from 'node:fs/promises';

import type { OsmArea, OsmFeatureHandler, OsmNode, OsmWay } from '@fernmile/routing-engine';

import { OperatorError } from '../../../shared/OperatorError';
import { ExtractError } from './ExtractError';
import { readDataBlocks } from './fileBlocks';
import { GeometryStore } from './GeometryStore';
import { assemblePolygons, isRing } from './multipolygon';
import {
  COORDINATE_UNITS_PER_DEGREE,
  decodePrimitiveBlock,
  NO_TAGS,
  type PrimitiveBlock,
} from './primitiveBlock';

/** The common writers start a new block after this many elements. */
const FULL_BLOCK_ELEMENT_COUNT = 8000;

function describeReadError(error: NodeJS.ErrnoException): string {
  if (error.code === 'ENOENT') return 'the file does not exist.';
  if (error.syscall) return error.message;
  const damageMessage = `the file is corrupt (${error.message}). Download it again.`;
  return error instanceof ExtractError ? error.message : damageMessage;
}

/** Returns the rank of the block's last element type: 0 for nodes, 1 for ways, 2 for relations. */
function checkTypeOrder(block: PrimitiveBlock, previousTypeRank: number): number {
  const hasType = [block.nodes.ids, block.ways, block.relations].map(({ length }) => length > 0);
  if (hasType.slice(0, previousTypeRank).includes(true)) {
    throw new ExtractError(
      'its elements are not in the order nodes, ways, relations. Sort it with: osmium sort FILE -o sorted.osm.pbf',
    );
  }
  return Math.max(previousTypeRank, hasType.lastIndexOf(true));
}

/** Merging extracts of different dates keeps both versions of each way that changed. */
function checkSingleVersions({ ways }: PrimitiveBlock): void {
  const repeatedWay = ways.find(({ id }, index) => index > 0 && id === ways[index - 1].id);
  if (!repeatedWay) return;
  throw new ExtractError(
    `it holds several versions of way ${repeatedWay.id}. Keep the latest with: osmium time-filter FILE -o latest.osm.pbf`,
  );
}

/** The format has no end marker, but a complete extract has more ways or relations after a full block. */
function checkLastBlock({ ways, relations }: PrimitiveBlock): void {
  if (ways.length !== FULL_BLOCK_ELEMENT_COUNT || relations.length > 0) return;
  throw new ExtractError('the file is truncated: it ends among its ways. Download it again.');
}

/** An error that the consumer throws ends the generator without entering its `catch` clause. */
async function* readPrimitiveBlocks(
  filePath: string,
): AsyncGenerator<{ block: PrimitiveBlock; progress: number }> {
  let file: FileHandle | undefined;
  try {
    file = await open(filePath);
    let typeRank = 0;
    for await (const { content, progress } of readDataBlocks(file)) {
      const block = decodePrimitiveBlock(content);
      typeRank = checkTypeOrder(block, typeRank);
      checkSingleVersions(block);
      if (progress === 1) checkLastBlock(block);
      yield { block, progress };
    }
  } catch (error) {
    const reason = describeReadError(error as Error);
    throw new OperatorError(`Cannot read ${filePath}: ${reason}`, { cause: error });
  } finally {
    await file?.close();
  }
}

function dispatchArea(area: OsmArea, handlers: OsmFeatureHandler[]): void {
  for (const handler of handlers) handler.handleArea?.(area);
}

function dispatchNodes(
  { nodes }: PrimitiveBlock,
  store: GeometryStore,
  handlers: OsmFeatureHandler[],
): void {
  const { ids, lonUnits, latUnits, tags } = nodes;
  for (let index = 0; index < ids.length; index++) {
    store.addNode(ids[index], lonUnits[index], latUnits[index]);
    if (tags[index] === NO_TAGS) continue;
    const node: OsmNode = {
      id: ids[index],
      tags: tags[index],
      position: [
        lonUnits[index] / COORDINATE_UNITS_PER_DEGREE,
        latUnits[index] / COORDINATE_UNITS_PER_DEGREE,
      ],
    };
    for (const handler of handlers) handler.handleNode?.(node);
  }
}

function dispatchWays(
  { ways }: PrimitiveBlock,
  store: GeometryStore,
  handlers: OsmFeatureHandler[],
): void {
  for (const { id, tags, nodeIds } of ways) {
    store.addWay(id, nodeIds);
    if (tags === NO_TAGS) continue;
    const way: OsmWay = { id, tags, nodeIds, positions: store.findNodePositions(nodeIds) };
    for (const handler of handlers) handler.handleWay?.(way);
    if (isRing(way)) dispatchArea({ sourceType: 'way', id, tags, polygons: [[way]] }, handlers);
  }
}

function dispatchRelations(
  { relations }: PrimitiveBlock,
  store: GeometryStore,
  handlers: OsmFeatureHandler[],
): void {
  for (const relation of relations) {
    const { id, tags } = relation;
    if (tags === NO_TAGS) continue;
    for (const handler of handlers) handler.handleRelation?.(relation, store);
    if (tags.type !== 'multipolygon' && tags.type !== 'boundary') continue;
    const polygons = assemblePolygons(relation, store);
    if (polygons.length > 0) dispatchArea({ sourceType: 'relation', id, tags, polygons }, handlers);
  }
}

/**
 * Streams an `.osm.pbf` file to `handlers` in one pass. The handlers share each feature and must not
 * modify it. `reportProgress` receives the share of the file that has been read, from 0 to 1.
 */
export async function readOsmExtract(
  filePath: string,
  handlers: OsmFeatureHandler[],
  reportProgress?: (progress: number) => void,
): Promise<void> {
  const store = new GeometryStore();
  for await (const { block, progress } of readPrimitiveBlocks(filePath)) {
    dispatchNodes(block, store, handlers);
    dispatchWays(block, store, handlers);
    dispatchRelations(block, store, handlers);
    reportProgress?.(progress);
  }
}
