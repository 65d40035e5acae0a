import {
  createCanvasMapView,
  createFakeDevice,
  InMemoryFileStore,
  SimulatedLocationSource,
} from '@fernmile/fakes';
import { toLatLon } from '@fernmile/geometry';
import axios from 'axios';

import { createFakeApi } from '../../fake-api';
import { VADUZ } from '../../support/routeFixtures';

function waitForReply(latencyMs, signal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, latencyMs);
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/**
 * The app's dependencies for a phone in Vaduz, plus `api` and `network`. Two phones can share one
 * `api`. `network.interceptRequest` may return a response to send in place of the API's.
 */
export function createTestPhone({ api = createFakeApi(), ...dependencyOverrides } = {}) {
  const device = createFakeDevice();
  const network = { requests: [], latencyMs: 0, interceptRequest: (_request) => undefined };

  const sendRequest = device.networkMonitor.gateCall(async (request) => {
    network.requests.push(request);
    if (network.latencyMs > 0) await waitForReply(network.latencyMs, request.signal);
    return network.interceptRequest(request) ?? api.handleRequest(request);
  });

  async function sendToFakeApi(config) {
    const { status, headers, body } = await sendRequest({
      method: config.method.toUpperCase(),
      url: axios.getUri(config),
      headers: config.headers.toJSON(),
      body: config.data,
      signal: config.signal,
    });
    return {
      status,
      headers,
      config,
      data: typeof body === 'string' ? body : JSON.stringify(body),
    };
  }

  async function fetchFile(url, { headers, signal }) {
    const { status, body } = await sendRequest({ method: 'GET', url, headers, signal });
    if (status !== 200) throw new Error(`HTTP ${status}`);
    return body;
  }

  const fileStore = new InMemoryFileStore({ fetchFile });
  return {
    ...device,
    api,
    network,
    config: { apiUrl: 'https://fernmile.example', appVersion: '1.0.0' },
    httpAdapter: sendToFakeApi,
    fileStore,
    MapView: createCanvasMapView({ readLocalTile: (path) => fileStore.readLocalTile(path) }),
    locationSource: new SimulatedLocationSource(toLatLon(VADUZ)),
    ...dependencyOverrides,
  };
}
