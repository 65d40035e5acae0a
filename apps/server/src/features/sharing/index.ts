import type { HttpServer, ServerContext } from '../../shared/context';

export function registerSharingEndpoints(_server: HttpServer, _context: ServerContext): void {}
