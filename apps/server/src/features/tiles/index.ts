import type { HttpServer, ServerContext } from '../../shared/context';

export interface TileService {
  close(): Promise<void>;
}

export function createTileService(_context: ServerContext): TileService {
  return { close: () => Promise.resolve() };
}

export function registerTileEndpoints(_server: HttpServer, _tileService: TileService): void {}
