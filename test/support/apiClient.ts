/**
 * A caller of the API. `sendRequest({ method, url, headers, body })` is the transport, and resolves
 * to `{ status, headers, body }`.
 */
export function createApiClient(sendRequest, headers = {}) {
  const createMethod = (method) => async (url, body) => sendRequest({ method, url, headers, body });
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    /** A client with additional headers. */
    withHeaders: (extraHeaders) => createApiClient(sendRequest, { ...headers, ...extraHeaders }),
  };
}

function parseReply(status, headers, text) {
  const isJson = headers['content-type']?.startsWith('application/json');
  return { status, headers, body: isJson ? JSON.parse(text) : text };
}

/** Calls a server in this process, without a socket. */
export function createInjectClient(server, remoteAddress) {
  return createApiClient(async (request) => {
    const response = await server.inject({ ...request, remoteAddress });
    return parseReply(response.statusCode, response.headers, response.body);
  });
}

export function createHttpClient(serverUrl) {
  return createApiClient(async ({ method, url, headers, body }) => {
    const response = await fetch(serverUrl + url, {
      method,
      headers: body ? { 'content-type': 'application/json', ...headers } : headers,
      body: JSON.stringify(body),
    });
    return parseReply(response.status, Object.fromEntries(response.headers), await response.text());
  });
}
