import { accountEndpoints, createSession } from './handlers/accounts';
import { communityEndpoints } from './handlers/community';
import { createDiscoveryState, discoveryEndpoints } from './handlers/discovery';
import { createDownloadState, downloadEndpoints } from './handlers/downloads';
import { makerEndpoints } from './handlers/makers';
import { planningEndpoints } from './handlers/planning';
import { regionEndpoints } from './handlers/regions';
import { routeEndpoints } from './handlers/routes';
import { sharingEndpoints } from './handlers/sharing';
import { dispatchRequest } from './router';
import { seedCatalog } from './seedCatalog';
import { addRoute, addUser, createMemberState, findUserByEmail } from './state';

// The first match wins, so `/routes/clusters` must precede `/routes/:id`.
const ENDPOINTS = [
  ...accountEndpoints,
  ...discoveryEndpoints,
  ...planningEndpoints,
  ...regionEndpoints,
  ...routeEndpoints,
  ...communityEndpoints,
  ...makerEndpoints,
  ...sharingEndpoints,
  ...downloadEndpoints,
];

/** The API in memory: synchronous, with no socket or timer. test/contract keeps it like the server. */
export function createFakeApi() {
  const state = { ...createMemberState(), ...createDiscoveryState(), ...createDownloadState() };
  return {
    state,
    seededRoutes: seedCatalog(state),
    /** Takes `{ method, url, headers, body }` and returns `{ status, headers, body }`. */
    handleRequest: (request) => dispatchRequest(ENDPOINTS, state, request),
    addUser: (overrides) => addUser(state, overrides),
    addRoute: (overrides) => addRoute(state, overrides),
    getSignInCode: (email) => state.signInCodes.get(email)?.code,
    /** Returns `{ token, user }` for the user with `overrides.email`, or for a new user. */
    createSession: (overrides = {}) =>
      createSession(state, findUserByEmail(state, overrides.email) ?? addUser(state, overrides)),
  };
}
