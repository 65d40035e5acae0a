import type { HttpServer, ServerContext } from '../../shared/context';

export function registerCommunityEndpoints(_server: HttpServer, _context: ServerContext): void {}
