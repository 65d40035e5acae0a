import { readFileSync } from 'node:fs';

import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../../../test/support/testServer';

const { server, context, close } = await createTestServer({ TRUST_PROXY: '1' });
server.put('/client-address', { schema: { hide: true } }, (request) => request.ip);
afterAll(close);

it('reports health when the database answers', async () => {
  expect((await server.inject('/health')).statusCode).toBe(200);
});

it('describes its endpoints in OpenAPI', async () => {
  const document = (await server.inject('/openapi.json')).json();

  expect(document.paths).toHaveProperty('/health');
});

it('distinguishes an unknown path from a missing route', async () => {
  expect((await server.inject('/unknown')).json()).toMatchObject({ code: 'unknown_endpoint' });
});

it('keeps query strings out of the log', async () => {
  await server.inject('/health?lat=47.123456');

  expect(context.logLines.join('')).not.toContain('47.123456');
});

it('takes the client address from the entry that the trusted proxy added', async () => {
  const headers = { 'x-forwarded-for': '192.0.2.1, 198.51.100.2' };

  const response = await server.inject({ method: 'PUT', url: '/client-address', headers });

  expect(response.body).toBe('198.51.100.2');
});

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts a request without a body that is labeled %s',
  async (contentType) => {
    const headers = { 'content-type': contentType };

    const response = await server.inject({ method: 'PUT', url: '/client-address', headers });

    expect(response.statusCode).toBe(200);
  },
);

it('has every endpoint in docs/api.md', async () => {
  const manual = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const { paths } = (await server.inject('/openapi.json')).json();

  const endpoints = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );

  expect(endpoints.filter((endpoint) => !manual.includes(endpoint))).toEqual([]);
});
