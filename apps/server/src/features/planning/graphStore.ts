import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';

import { GraphFileError, loadGraphFile, type RoutingNetwork } from '@fernmile/routing-engine';

import { ApiError } from '../../shared/ApiError';
import { getRegionDirectory, GRAPH_FILE_NAME } from '../../shared/regionData';
import type { RegionCoverage } from './coverage.repository';

/** A graph file in shared memory. Passing it to a worker thread copies nothing. */
export interface SharedGraphFile {
  importId: string;
  buffer: SharedArrayBuffer;
}

export interface RegionGraph {
  file: SharedGraphFile;
  network: RoutingNetwork;
}

export class UnreadableGraphError extends ApiError {
  constructor(regionName: string, reason: string) {
    super(
      'service_unavailable',
      `Region "${regionName}" cannot be used for routing. ${reason}. Run import-region again for this region.`,
    );
  }
}

const READ_CHUNK_BYTES = 2 ** 20;

async function readIntoSharedMemory(filePath: string): Promise<SharedArrayBuffer> {
  const buffer = new SharedArrayBuffer((await stat(filePath)).size);
  const chunks: AsyncIterable<Buffer> = createReadStream(filePath, {
    highWaterMark: READ_CHUNK_BYTES,
  });
  let byteOffset = 0;
  for await (const chunk of chunks) {
    new Uint8Array(buffer, byteOffset, chunk.length).set(chunk);
    byteOffset += chunk.length;
  }
  return buffer;
}

/** Holds each region's graph file once per process, from its first use until the region is gone. */
export class GraphStore {
  private readonly graphsByImportId = new Map<string, Promise<RegionGraph>>();

  constructor(private readonly dataDirectory: string) {}

  getGraph(region: RegionCoverage): Promise<RegionGraph> {
    const graph = this.graphsByImportId.get(region.importId) ?? this.loadGraph(region);
    this.graphsByImportId.set(region.importId, graph);
    return graph;
  }

  /** Releases the graph of every import that was replaced or removed. */
  retainGraphs(regions: readonly RegionCoverage[]): void {
    for (const importId of this.graphsByImportId.keys()) {
      if (!regions.some((region) => region.importId === importId)) {
        this.graphsByImportId.delete(importId);
      }
    }
  }

  private async loadGraph({ name, importId }: RegionCoverage): Promise<RegionGraph> {
    const filePath = path.join(getRegionDirectory(this.dataDirectory, importId), GRAPH_FILE_NAME);
    try {
      const buffer = await readIntoSharedMemory(filePath);
      return { file: { importId, buffer }, network: loadGraphFile(buffer) };
    } catch (error) {
      // An import's files never change, so a refused format stays cached. A failed read is retried.
      if (error instanceof GraphFileError) throw new UnreadableGraphError(name, error.message);
      this.graphsByImportId.delete(importId);
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      throw new UnreadableGraphError(name, 'The graph file is missing from DATA_DIRECTORY');
    }
  }
}
