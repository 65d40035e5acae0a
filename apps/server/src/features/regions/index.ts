import type { HttpServer, ServerContext } from '../../shared/context';

export function registerRegionEndpoints(_server: HttpServer, _context: ServerContext): void {}
