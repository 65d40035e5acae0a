import type { HttpServer, ServerContext } from '../../shared/context';
import { registerAppLinkEndpoints } from './appLinks.controller';
import { registerShareLinkEndpoints } from './shareLink.controller';
import { registerSharePage } from './sharePage.controller';

export function registerSharingEndpoints(server: HttpServer, context: ServerContext): void {
  registerShareLinkEndpoints(server, context);
  registerSharePage(server, context);
  registerAppLinkEndpoints(server, context);
}
