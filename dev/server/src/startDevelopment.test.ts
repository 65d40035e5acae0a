import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { createHttpClient } from '../../../test/support/apiClient';
import { createTestContext } from '../../../test/support/testServer';
import { seedDatabase } from './seed/seedDatabase';

let context, child, client;
let output = '';

beforeAll(async () => {
  context = await createTestContext();
  // With this row the world gazetteer counts as loaded, which halves the startup time.
  await context.database.models.PlaceArea.create({
    id: 0,
    name: 'World',
    countryCode: '',
    words: [],
  });
  const { DATABASE_URL, DATA_DIRECTORY, HOST } = context.environment;
  const entryPath = path.join(import.meta.dirname, 'startDevelopment.ts');
  child = spawn(process.execPath, ['--import', 'tsx', entryPath, '--api-only'], {
    env: { ...process.env, DATABASE_URL, DATA_DIRECTORY, HOST, PORT: '0', SMTP_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.on('data', (chunk) => (output += chunk));
  const [, apiUrl] = await vi.waitUntil(() => /API +(http\S+)/.exec(output), { timeout: 110_000 });
  client = createHttpClient(apiUrl);
});
afterAll(async () => {
  child.kill('SIGKILL');
  await context.close();
});

async function listRoutes(query = '') {
  return (await client.get(`/routes?${query}`)).body.items;
}

it('serves at least 20 routes of at least 8 activities', async () => {
  const activities = (await listRoutes()).map(({ activity }) => activity);

  expect(activities.length).toBeGreaterThanOrEqual(20);
  expect(new Set(activities).size).toBeGreaterThanOrEqual(8);
});

it.each([
  ['Monaco', '7.3,43.7,7.5,43.8'],
  ['the Seychelles', '55,-5,56,-4'],
])('has a verified, rated cycling loop of 10 to 30 km in %s', async (_regionName, bbox) => {
  const filters = 'activity=cycle&minKm=10&maxKm=30&verified=true&minScore=4&loop=true';

  expect(await listRoutes(`bbox=${bbox}&${filters}`)).not.toHaveLength(0);
});

it('prints a sign-in code, and offers it to tests', async () => {
  const email = 'walker@example.com';
  await client.post('/auth/code', { email });

  const { code } = (await client.get(`/dev/inbox/${email}`)).body;

  expect((await client.post('/auth/verify', { email, code })).status).toBe(200);
  expect(output).toContain(`Sign-in code for ${email}: ${code}`);
});

it.each([
  ['allows', 'http://localhost:8082', 'http://localhost:8082'],
  ['does not allow', 'https://fernmile.example', undefined],
])('%s the origin %s to read replies', async (_verdict, origin, expectedHeader) => {
  const { headers } = await client.withHeaders({ origin }).get('/me');

  expect(headers['access-control-allow-origin']).toBe(expectedHeader);
});

it('changes no route on a later run', async () => {
  const routes = await listRoutes();

  await seedDatabase(context);

  expect(await listRoutes()).toEqual(routes);
});

it('exits with status 0 on Ctrl+C', async () => {
  child.kill('SIGINT');

  expect(await once(child, 'exit')).toEqual([0, null]);
});
