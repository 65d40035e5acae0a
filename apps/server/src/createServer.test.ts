import { afterAll, expect, it } from 'vitest';

import { createTestServer } from '../../../test/support/testServer';

const { server, context, close } = await createTestServer();
afterAll(close);

it('reports health when the database answers', async () => {
  expect((await server.inject('/health')).statusCode).toBe(200);
});

it('describes its endpoints in OpenAPI', async () => {
  const document = (await server.inject('/openapi.json')).json();

  expect(document.paths).toHaveProperty('/health');
});

it('answers an unknown path with the error format', async () => {
  expect((await server.inject('/unknown')).json()).toMatchObject({ code: 'not_found' });
});

it('keeps query strings out of the log', async () => {
  await server.inject('/health?lat=47.123456');

  expect(context.logLines.join('')).not.toContain('47.123456');
});
