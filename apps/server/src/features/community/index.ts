import type { HttpServer, ServerContext } from '../../shared/context';
import { registerBookmarkEndpoints } from './bookmark.controller';
import { registerMakerEndpoints } from './maker.controller';
import { registerModerationEndpoints } from './moderation.controller';
import { registerRatingEndpoints } from './rating.controller';

export { listReports } from './moderation.service';

export function registerCommunityEndpoints(server: HttpServer, context: ServerContext): void {
  registerRatingEndpoints(server, context);
  registerBookmarkEndpoints(server, context);
  registerMakerEndpoints(server, context);
  registerModerationEndpoints(server, context);
}
