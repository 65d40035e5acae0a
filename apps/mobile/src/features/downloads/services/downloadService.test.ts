import { MAX_DOWNLOAD_COUNT } from '@fernmile/contracts';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  editRoute,
  interceptArchives,
  settleTransfers,
  startDownloadService,
} from '../testing/startDownloadService';

const PACKAGING = { state: 'downloading', progressPercent: 40 };
const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'The token has expired' };

let app;
let phone;
let route;
beforeEach(async () => {
  jest.useFakeTimers();
  app = await startDownloadService();
  phone = app.phone;
  route = phone.api.seededRoutes.castleWalk;
});
afterEach(() => jest.clearAllTimers());

function changeArchiveEntries(changeEntries) {
  interceptArchives(phone, (bytes) => zipSync(changeEntries(unzipSync(bytes)), { level: 0 }));
}

function addArchiveEntry(name) {
  changeArchiveEntries((entries) => ({ ...entries, [name]: strToU8('content') }));
}

/** Runs `interrupt` in place of the tenth write from now, which is in the middle of the tiles. */
function interruptExtraction(interrupt) {
  const writeFile = phone.fileStore.writeFile.bind(phone.fileStore);
  let writeCount = 0;
  phone.fileStore.writeFile = (...parameters) =>
    ++writeCount === 10 ? interrupt() : writeFile(...parameters);
}

describe('the queue', () => {
  it('stores the whole route', async () => {
    await app.downloadRoute(route);

    expect(await app.readRoute(route.id)).toEqual(route);
  });

  it('runs one transfer at a time, in the order of request', async () => {
    const routes = [route, phone.api.addRoute(), phone.api.addRoute()];
    phone.api.state.packagingStatus = PACKAGING;
    for (const queuedRoute of routes) await app.downloadRoute(queuedRoute);

    await app.cancelDownload(route.id);
    await settleTransfers();

    expect(routes.map(app.getStatus)).toEqual([undefined, 'downloading', 'queued']);
  });

  it('cancels the packaging on the server too', async () => {
    phone.api.state.packagingStatus = PACKAGING;
    await app.downloadRoute(route);

    await app.cancelDownload(route.id);
    await settleTransfers();

    expect(phone.api.state.downloads).toEqual([]);
  });

  it('discards an archive that arrives after the cancellation', async () => {
    interceptArchives(phone, (bytes) => app.cancelDownload(route.id).then(() => bytes));

    await app.downloadRoute(route);

    expect([app.getStatus(route), await app.listDirectories()]).toEqual([undefined, []]);
  });

  it('takes the new version of a route that is edited during packaging', async () => {
    phone.api.state.packagingStatus = PACKAGING;
    await app.downloadRoute(route);

    editRoute(route);
    phone.api.state.packagingStatus = null;
    await settleTransfers();

    expect((await app.readRoute(route.id)).title).toBe('Edited walk');
  });

  it('requests an archive again when it has expired', async () => {
    phone.api.state.packagingStatus = { state: 'ready' };
    await app.downloadRoute(route);

    const putRequests = phone.network.requests.filter(({ method }) => method === 'PUT');

    expect(putRequests.length).toBeGreaterThan(1);
  });

  it('fetches no archive when the phone lacks space', async () => {
    phone.fileStore.capacityBytes = 50_010_000;

    await app.downloadRoute(route);

    expect(app.getStatus(route)).toBe('failed: no_space');
    expect(phone.network.requests.filter(({ url }) => url.endsWith('.zip'))).toEqual([]);
  });

  it('restarts a download that an expired token stopped, once the member is signed in', async () => {
    phone.network.interceptRequest = () => ({ status: 401, body: UNAUTHORIZED_BODY });
    await app.downloadRoute(route);
    app.context.sessionStore.getState().completeSignInRequest();
    await settleTransfers();
    expect(app.getStatus(route)).toBe('failed: signed_out');

    phone.network.interceptRequest = () => undefined;
    app.context.sessionStore.setState({ session: phone.session });
    await app.runSync();

    expect(app.getStatus(route)).toBe('ready');
  });

  it("is not blocked by an earlier installation's downloads on the server", async () => {
    const headers = { authorization: `Bearer ${phone.session.token}` };
    for (let count = 0; count < MAX_DOWNLOAD_COUNT; count++) {
      phone.api.handleRequest({
        method: 'PUT',
        url: `/downloads/${phone.api.addRoute().id}`,
        headers,
      });
    }

    await app.downloadRoute(route);

    expect(app.getStatus(route)).toBe('ready');
  });
});

describe('an update', () => {
  let previousDirectories;
  beforeEach(async () => {
    await app.downloadRoute(route);
    previousDirectories = await app.listDirectories();
    editRoute(route);
    await app.runSync();
  });

  async function expectOnlyPreviousCopy() {
    expect((await app.readRoute(route.id)).title).toBe('Castle walk');
    expect(await app.listDirectories()).toEqual(previousDirectories);
  }

  function fillDisk() {
    phone.fileStore.capacityBytes = 0;
    return Promise.reject(new Error('No space left on device'));
  }

  it('replaces the previous files', async () => {
    await app.downloadRoute(route);

    expect(app.getStatus(route)).toBe('ready');
    expect((await app.readRoute(route.id)).title).toBe('Edited walk');
    expect(await app.listDirectories()).toHaveLength(1);
  });

  // prettier-ignore
  it.each([
    ['a dropped connection', 'connection', () => interceptArchives(phone, () => Promise.reject(new Error('Reset')))],
    ['an archive cut in half', 'corrupt', () => interceptArchives(phone, (bytes) => bytes.slice(0, bytes.length / 2))],
    ['an archive without its last byte', 'corrupt', () => interceptArchives(phone, (bytes) => bytes.slice(0, -1))],
    ["a captive portal's page", 'corrupt', () => interceptArchives(phone, (bytes) => strToU8('<html>'.padEnd(bytes.length)))],
    ['an unreadable route file', 'corrupt', () => changeArchiveEntries((entries) => ({ ...entries, 'route.json': entries['route.json'].reverse() }))],
    ['a full disk', 'no_space', () => interruptExtraction(fillDisk)],
    ['an index that cannot be saved', 'no_space', () => jest.spyOn(phone.keyValueStore, 'setItem').mockRejectedValue(new Error('Full'))],
    ['a failed packaging job', 'server', () => (phone.api.state.packagingStatus = { state: 'failed', failureCode: 'internal_error' })],
    ['a map above the size limit', 'too_large', () => (phone.api.state.estimatedBytes = { bbox: 300e6 })],
  ])('keeps the previous copy, and no other file, after %s', async (_name, expectedFailure, injectFault) => {
    injectFault();

    await app.downloadRoute(route);

    expect(app.getStatus(route)).toBe(`failed: ${expectedFailure}`);
    await expectOnlyPreviousCopy();
  });

  it.each([
    '../../outside',
    '/outside',
    'tiles/../../../outside',
    'tiles\\..\\outside',
    'tiles/1/1/%2e%2e',
  ])('refuses the archive entry %s', async (name) => {
    const writeFile = jest.spyOn(phone.fileStore, 'writeFile');
    addArchiveEntry(name);

    await app.downloadRoute(route);

    expect(app.getStatus(route)).toBe('failed: corrupt');
    expect(writeFile).not.toHaveBeenCalledWith(expect.stringContaining(name), expect.anything());
  });

  it('is stale again after a cancellation', async () => {
    phone.api.state.packagingStatus = PACKAGING;
    await app.downloadRoute(route);

    await app.cancelDownload(route.id);
    await settleTransfers();

    expect(app.getStatus(route)).toBe('stale');
    await expectOnlyPreviousCopy();
  });

  describe('that the app was killed in', () => {
    beforeEach(async () => {
      interruptExtraction(() => new Promise(() => {}));
      await app.downloadRoute(route);
      expect(await app.listDirectories()).toHaveLength(2);
      app = await startDownloadService(phone);
    });

    it('leaves only the previous copy at the next launch', async () => {
      expect(app.getStatus(route)).toBe('failed: interrupted');
      await expectOnlyPreviousCopy();
    });

    it('restarts at the next sync', async () => {
      await app.runSync();

      expect((await app.readRoute(route.id)).title).toBe('Edited walk');
    });
  });
});
