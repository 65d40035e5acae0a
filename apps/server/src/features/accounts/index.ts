import type { HttpServer, ServerContext } from '../../shared/context';

export {
  registerAuthentication,
  requireUser,
  TOKEN_IGNORED,
  TOKEN_REQUIRED,
} from './authentication';
export { consumeRateLimit, type RateLimit } from './rateLimiter';
export type { AuthenticatedUser } from './session.repository';

export function registerAccountEndpoints(_server: HttpServer, _context: ServerContext): void {}
