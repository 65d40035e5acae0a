import type { HttpServer, ServerContext } from '../../shared/context';

export function registerAuthentication(_server: HttpServer, _context: ServerContext): void {}
export function registerAccountEndpoints(_server: HttpServer, _context: ServerContext): void {}
