import { shareLinkParamsSchema } from '@fernmile/contracts';

import type { HttpServer, ServerContext } from '../../shared/context';
import { reportRequestError } from '../../shared/errorHandler';
import { TOKEN_IGNORED } from '../accounts';
import { getSharedRoute } from './shareLink.service';
import { renderFailurePage, renderSharePage, renderUnavailablePage } from './sharePage.view';

/** The URL is the secret, so the page must not pass it to search engines or other sites. */
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'`,
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

export function registerSharePage(server: HttpServer, context: ServerContext): void {
  server.get(
    '/s/:token',
    {
      schema: {
        summary: 'Returns the web page of a share link',
        security: TOKEN_IGNORED,
        params: shareLinkParamsSchema,
        produces: ['text/html'],
      },
      errorHandler(error, request, reply) {
        const { statusCode } = reportRequestError(error, request);
        const page = statusCode === 404 ? renderUnavailablePage() : renderFailurePage();
        reply.status(statusCode).headers(PAGE_HEADERS).send(page);
      },
    },
    async (request, reply) => {
      const { token } = request.params;
      const route = await getSharedRoute(context, token, null);
      reply.headers(PAGE_HEADERS);
      return renderSharePage(context.config, route, token);
    },
  );
}
