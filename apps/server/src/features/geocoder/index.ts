import type { HttpServer, ServerContext } from '../../shared/context';

export function registerGeocoderEndpoints(_server: HttpServer, _context: ServerContext): void {}
