import { createFakeApi } from '../fake-api';
import { createApiClient, createInjectClient } from '../support/apiClient';
import { insertRoute } from '../support/insertRoute';
import { findSignInCode, signInMember } from '../support/members';
import { importSampleRegion } from '../support/regions';
import { MONACO_WAYPOINTS } from '../support/routeCalls';
import { createTestServer } from '../support/testServer';

/** What a contract test receives. Only the parts that the API does not offer differ by backend. */
function createContractApi({ client, createSession, ...backend }) {
  return {
    ...backend,
    /** A signed-out client. */
    visitor: client,
    /** Resolves to a client of a new account, with its `id`. `overrides` are `User` fields. */
    async signIn(overrides) {
      const { id, token } = await createSession(overrides);
      return { id, ...client.withHeaders({ authorization: `Bearer ${token}` }) };
    },
  };
}

export function createFakeImplementation() {
  const fake = createFakeApi();
  return createContractApi({
    client: createApiClient(fake.handleRequest),
    createSession(overrides) {
      const { token, user } = fake.createSession(overrides);
      return { id: user.id, token };
    },
    addRoute: async (overrides) => structuredClone(fake.addRoute(overrides)),
    getSignInCode: fake.getSignInCode,
    coveredWaypoints: [
      { lat: 47.141, lon: 9.521 },
      { lat: 47.15, lon: 9.515 },
    ],
    close() {},
  });
}

export async function createServerImplementation() {
  const { server, context, close } = await createTestServer();
  await importSampleRegion(context);
  return createContractApi({
    client: createInjectClient(server),
    createSession: (overrides) => signInMember(context, overrides),
    addRoute: (overrides) => insertRoute(context.database, overrides),
    getSignInCode: (email) => findSignInCode(context.mailer.sentMessages, email),
    coveredWaypoints: MONACO_WAYPOINTS,
    close,
  });
}
