import type { HttpServer, ServerContext } from '../../shared/context';
import { registerExpiryCleanup } from './expiry';
import { registerSignInEndpoints } from './signIn.controller';
import { registerUserEndpoints } from './user.controller';

export {
  registerAuthentication,
  requireUser,
  TOKEN_IGNORED,
  TOKEN_REQUIRED,
} from './authentication';
export { consumeRateLimit, type RateLimit } from './rateLimiter';
export type { AuthenticatedUser } from './session.repository';
export { grantModerator } from './user.service';

export function registerAccountEndpoints(server: HttpServer, context: ServerContext): void {
  registerSignInEndpoints(server, context);
  registerUserEndpoints(server, context);
  registerExpiryCleanup(server, context);
}
