import type { HttpServer, ServerContext } from '../../shared/context';
import type { RegionDataWriter, RegionWriterOptions } from '../../shared/regionData';

export interface TileService {
  close(): Promise<void>;
}

export function createTileService(_context: ServerContext): TileService {
  return { close: () => Promise.resolve() };
}

export function registerTileEndpoints(_server: HttpServer, _tileService: TileService): void {}

export function createMapFeatureWriter(_options: RegionWriterOptions): RegionDataWriter {
  return { publishData: () => Promise.resolve() };
}
