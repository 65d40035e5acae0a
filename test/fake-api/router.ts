import { URL } from 'node:url';

import { ApiError } from '../../apps/server/src/shared/ApiError';

export { ApiError };

export const FAKE_API_URL = 'https://fernmile.example';

/** A handler returns this for a status other than 200 or 204, or for a body that is not JSON. */
export class CustomReply {
  constructor({ status = 200, headers = {}, body }) {
    Object.assign(this, { status, headers, body });
  }
}

/** The body is a copy, so that a caller never holds part of the fake's state. */
export function createJsonReply(status, value) {
  const body = JSON.parse(JSON.stringify(value));
  return new CustomReply({ status, headers: { 'content-type': 'application/json' }, body });
}

/** One page of `items`. The cursor is an offset. */
export function getPage(items, { cursor = '0', limit }) {
  if (!/^\d+$/.test(cursor)) throw new ApiError('invalid_request', 'Invalid parameter "cursor"');
  const endIndex = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

function findEndpoint(endpoints, method, pathname) {
  for (const endpoint of endpoints) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
      pathname,
    );
    if (match && endpoint.method === method.toUpperCase()) {
      return { endpoint, params: { ...match.groups } };
    }
  }
  throw new ApiError('unknown_endpoint', `No endpoint matches ${method} ${pathname}`);
}

function parseInput(schema, value) {
  if (!schema) return value;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', `Invalid "${issue.path.join('.')}": ${issue.message}`);
}

function authenticateCaller(state, endpoint, headers) {
  const token = (headers.authorization ?? headers.Authorization)?.replace(/^Bearer /, '');
  const user = state.users.get(state.sessions.get(token)) ?? null;
  if (!user && (endpoint.requiresUser || (token && !endpoint.ignoresToken))) {
    throw new ApiError('unauthorized', 'The bearer token is missing or not valid');
  }
  return { user, token };
}

/**
 * An endpoint is `{ method, path, requiresUser?, params?, query?, body?, handleRequest }`, where
 * `params`, `query` and `body` are schemas. A body without a schema is passed on as it is.
 */
function callEndpoint(endpoints, state, { method, url, headers = {}, body }) {
  const { pathname, searchParams } = new URL(url, FAKE_API_URL);
  const { endpoint, params } = findEndpoint(endpoints, method, pathname);
  const isJsonText = endpoint.body && typeof body === 'string';
  return endpoint.handleRequest({
    state,
    headers,
    ...authenticateCaller(state, endpoint, headers),
    params: parseInput(endpoint.params, params),
    query: parseInput(endpoint.query, Object.fromEntries(searchParams)),
    body: parseInput(endpoint.body, isJsonText ? JSON.parse(body) : body),
  });
}

export function dispatchRequest(endpoints, state, request) {
  try {
    const result = callEndpoint(endpoints, state, request);
    if (result instanceof CustomReply) return result;
    return result === undefined ? new CustomReply({ status: 204 }) : createJsonReply(200, result);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createJsonReply(error.statusCode, error.toBody());
  }
}
