import type { HttpServer, ServerContext } from '../../shared/context';

export function registerDiscoveryEndpoints(_server: HttpServer, _context: ServerContext): void {}
