import path from 'node:path';

import type { BoundingBox } from '@fernmile/geometry';
import type { ElevationSource, OsmFeatureHandler } from '@fernmile/routing-engine';
import type { Transaction } from 'sequelize';

import type { Database } from '../database';

export const GRAPH_FILE_NAME = 'graph.bin';

/** Directory of one import's derived files. It is immutable once its region row is committed. */
export function getRegionDirectory(dataDirectory: string, importId: string): string {
  return path.join(dataDirectory, 'regions', importId);
}

export interface RegionWriterOptions {
  /** For temporary files; deleted when the import ends. */
  spoolDirectory: string;
  /** Renamed to `getRegionDirectory(...)` just before the transaction commits. */
  outputDirectory: string;
  elevationSource: ElevationSource;
}

export interface RegionPublication {
  database: Database;
  transaction: Transaction;
  /**
   * A new `regions` row, with its coverage. The import deletes the row that it replaces in the same
   * transaction, which cascades to the previous data.
   */
  regionId: number;
  /** Bounds of the coverage. */
  bbox: BoundingBox;
}

/** Collects one feature's data from an extract, then stores it in the import's transaction. */
export interface RegionDataWriter extends OsmFeatureHandler {
  publishData(publication: RegionPublication): Promise<void>;
}
