import {
  editRoute,
  interceptArchives,
  settleTransfers,
  startDownloadService,
} from '../testing/startDownloadService';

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

describe('a lost connection', () => {
  /** The next transfer stores `byteCount` bytes, as Android does, and then fails. */
  function interruptTransfer(byteCount, onInterruption) {
    const { fileStore } = phone;
    jest.spyOn(fileStore, 'downloadFile').mockImplementationOnce(async ({ path }) => {
      await fileStore.writeFile(path, phone.api.state.downloads[0].zipBytes.slice(0, byteCount));
      onInterruption?.();
      throw new Error('Connection reset');
    });
  }

  it('resumes the transfer after the last stored byte', async () => {
    interruptTransfer(3000);
    interceptArchives(phone, (bytes, { headers }) =>
      headers.Range === 'bytes=3000-' ? bytes.slice(3000) : new Uint8Array(),
    );

    await app.downloadRoute(route);

    expect(await app.readRoute(route.id)).toEqual(route);
  });

  it('restarts the transfer when the route was edited meanwhile', async () => {
    interruptTransfer(3000, () => editRoute(route));

    await app.downloadRoute(route);

    expect((await app.readRoute(route.id)).title).toBe('Edited walk');
  });

  it('does not fail the packaging when it is brief', async () => {
    phone.api.state.packagingStatus = { state: 'queued', progressPercent: 0 };
    await app.downloadRoute(route);

    phone.networkMonitor.setConnected(false);
    await jest.advanceTimersByTimeAsync(5000);
    phone.networkMonitor.setConnected(true);
    phone.api.state.packagingStatus = null;
    await settleTransfers();

    expect(app.getStatus(route)).toBe('ready');
  });

  it('fails a download at once when it starts offline', async () => {
    phone.networkMonitor.setConnected(false);
    app.context.connectivityStore.setState({ isOffline: true });

    app.startDownload({ route }, 'bbox');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getStatus(route)).toBe('failed: connection');
  });
});
