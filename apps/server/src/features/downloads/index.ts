import type { HttpServer, ServerContext } from '../../shared/context';
import type { TileService } from '../tiles';

export function registerDownloadEndpoints(
  _server: HttpServer,
  _context: ServerContext,
  _tileService: TileService,
): void {}
export function registerDownloadWorker(
  _server: HttpServer,
  _context: ServerContext,
  _tileService: TileService,
): void {}
