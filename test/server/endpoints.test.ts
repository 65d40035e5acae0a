import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { ROUTE_SCOPED_ENDPOINTS } from '../contract/visibilityCases';
import { createInjectClient } from '../support/apiClient';
import { getRowVersions } from '../support/databaseContents';
import { createEmailAddress, signInMember } from '../support/members';
import { importSampleRegion } from '../support/regions';
import { buildRouteRequest, MONACO_WAYPOINTS, saveRoute, shareRoute } from '../support/routeCalls';
import { createTestServer } from '../support/testServer';
import { createMutationArbitrary } from './badInputs';

/** For a longer search, raise FUZZ_RUN_COUNT and vary FUZZ_SEED. */
const PROPERTY_OPTIONS = {
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 25),
  seed: Number(process.env.FUZZ_SEED ?? 1),
  timeout: 15_000,
  endOnFailure: true,
};

const { server, context, close } = await createTestServer();
afterAll(close);
await importSampleRegion(context);

const { paths } = (await server.inject('/openapi.json')).json();
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
    method,
    path,
    name: `${method.toUpperCase()} ${path}`,
    parameters,
    bodySchema: requestBody?.content['application/json']?.schema,
  })),
);

/** A new member, and a valid value for each parameter and body field, by name. */
async function prepareValidInput() {
  const [member, maker] = await Promise.all([
    signInMember(context, { isModerator: true }),
    signInMember(context),
  ]);
  const client = createInjectClient(server).withHeaders(member.headers);
  const route = await saveRoute(client, { waypoints: MONACO_WAYPOINTS, visibility: 'public' });
  const token = await shareRoute(client, route.id);
  const [start] = MONACO_WAYPOINTS;
  // prettier-ignore
  const values = {
    id: route.id, routeId: route.id, makerId: maker.id, archiveId: randomUUID(), token,
    email: createEmailAddress(), code: '123456', displayName: 'Walker', units: 'mi',
    title: 'Harbor walk', description: 'Flat', activity: 'walk', preference: 'scenic',
    visibility: 'public', tags: ['unpaved'], waypoints: MONACO_WAYPOINTS, start, distanceM: 2000,
    seed: 1, geometry: route.geometry.slice(0, 4), stars: 4, reason: 'spam', comment: 'Advert',
    verified: true, isUnpublished: false, coverageMode: 'bbox', format: 'gpx', ...start,
    bbox: route.bbox, q: 'walk', minKm: 0, maxKm: 10, minScore: 0, limit: 5, zoom: 12,
    z: 14, x: 8529, y: 5974,
  };
  return { headers: member.headers, values };
}

function pickValues(names, values) {
  return Object.fromEntries(names.map((name) => [name, values[name] ?? '']));
}

/** The parameters by name, and `body`. A save is valid both with and without waypoints. */
function listValidInputs({ parameters, bodySchema }, values) {
  const input = pickValues(
    parameters.map(({ name }) => name),
    values,
  );
  if (!bodySchema) return [input];
  const body = pickValues(Object.keys((bodySchema.anyOf?.[0] ?? bodySchema).properties), values);
  const bodies = body.geometry ? [body, { ...body, waypoints: [] }] : [body];
  return bodies.map((validBody) => ({ ...input, body: validBody }));
}

function buildUrl({ path, parameters }, input) {
  const encodeValue = (name) => encodeURIComponent(formatParameter(input[name]).toWellFormed());
  const query = parameters
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => `${name}=${encodeValue(name)}`);
  return `${path.replace(/{(\w+)}/g, (_placeholder, name) => encodeValue(name))}?${query.join('&')}`;
}

function formatParameter(value = '') {
  if (Array.isArray(value)) return value.map(formatParameter).join();
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

function buildPayload({ method }, { body }, values) {
  // A POST with the id of the existing route would be answered as a retry, whatever its other fields.
  const needsNewId = method === 'post' && body?.id === values.id;
  return JSON.stringify(needsNewId ? { ...body, id: randomUUID() } : body);
}

describe('one malformed or boundary value causes no 5xx, hang or partial write', () => {
  const operationsWithInput = operations.filter(
    ({ parameters, bodySchema }) => parameters.length > 0 || bodySchema,
  );

  it.each(operationsWithInput)('$name', async (operation) => {
    const { headers, values } = await prepareValidInput();
    const inputs = fc.oneof(...listValidInputs(operation, values).map(createMutationArbitrary));
    let rowVersions = await getRowVersions(context.database);

    const property = fc.asyncProperty(inputs, async (input) => {
      const { statusCode } = await server.inject({
        method: operation.method,
        url: buildUrl(operation, input),
        headers: { ...headers, 'content-type': 'application/json' },
        payload: buildPayload(operation, input, values),
      });

      expect(statusCode, context.logLines.at(-2)).toBeLessThan(500);
      if (operation.method === 'get') return;
      const previousVersions = rowVersions;
      rowVersions = await getRowVersions(context.database);
      if (statusCode >= 400) expect(rowVersions).toEqual(previousVersions);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('size limits', () => {
  async function postPayload(url, payload) {
    const { headers } = await signInMember(context);
    const response = await server.inject({
      method: 'POST',
      url,
      headers: { ...headers, 'content-type': 'application/json' },
      payload,
    });
    return response.json();
  }

  it.each([
    ['/auth/code', 65_536],
    ['/routes', 10_000_000],
  ])('%s refuses a body over %d bytes', async (url, limitBytes) => {
    expect(await postPayload(url, ' '.repeat(limitBytes + 1))).toMatchObject({
      code: 'payload_too_large',
    });
  });

  it.each(['geometry', 'waypoints', 'tags'])(
    'refuses 4 million invalid elements in %s',
    async (fieldName) => {
      const payload = JSON.stringify(buildRouteRequest({ [fieldName]: Array(4_000_000).fill(0) }));

      expect((await postPayload('/routes', payload)).message).toContain(fieldName);
    },
  );

  it('refuses a line of few points that is millions of kilometers long', async () => {
    const geometry = Array.from({ length: 500 }, (_, index) => [(index % 2) * 170, 0, index]);

    const reply = await postPayload('/routes', JSON.stringify(buildRouteRequest({ geometry })));

    expect(reply).toMatchObject({ code: 'invalid_request' });
  });

  it.each([
    ['truncated', '{"title":'],
    ['nested 100,000 deep', `{"geometry":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ])('refuses JSON that is %s', async (_description, payload) => {
    expect(await postPayload('/routes', payload)).toMatchObject({ code: 'invalid_request' });
  });
});

it('has every route-scoped endpoint in the visibility table', () => {
  const isInTable = ({ method, path }) =>
    ROUTE_SCOPED_ENDPOINTS.some((entry) => entry.method === method && entry.path === path);
  const routeScopedOperations = operations.filter(({ path }) =>
    /^\/routes\/{id}|{routeId}/.test(path),
  );

  const missingNames = routeScopedOperations
    .filter((operation) => !isInTable(operation))
    .map(({ name }) => name);

  expect(missingNames.sort()).toEqual([
    // These two remove the caller's own row, and reply alike whether or not the route exists.
    'DELETE /bookmarks/{routeId}',
    'DELETE /downloads/{routeId}',
    // This one needs a packaged archive, so the tests of features/downloads cover it.
    'GET /downloads/{routeId}/archives/{archiveId}.zip',
  ]);
});
