import { editRoute, settleTransfers, startDownloadService } from '../testing/startDownloadService';

const SHARE_TOKEN = 'a'.repeat(21);

let app;
let phone;
let routes;
beforeEach(async () => {
  jest.useFakeTimers();
  app = await startDownloadService();
  phone = app.phone;
  routes = {
    public: phone.api.addRoute(),
    shared: phone.api.addRoute({ visibility: 'shared' }),
    own: phone.api.addRoute({ visibility: 'private', ownerId: phone.session.user.id }),
  };
  phone.api.state.shareTokens.set(routes.shared.id, SHARE_TOKEN);
  await app.downloadRoute(routes.public);
  await app.downloadRoute(routes.shared, SHARE_TOKEN);
  await app.downloadRoute(routes.own);
});

const revokeLink = () => phone.api.state.shareTokens.clear();

function openSharedRoute(shareToken) {
  app.recordRouteAccess({ route: routes.shared, shareToken });
  return settleTransfers();
}

async function endSession(cause) {
  await app.clearAccountData(cause);
  await settleTransfers();
}

/** Expects exactly these routes in the index, with one directory each. */
async function expectDownloads(expectedNames) {
  expect(Object.keys(routes).filter((name) => app.getStatus(routes[name]))).toEqual(expectedNames);
  expect(await app.listDirectories()).toHaveLength(expectedNames.length);
}

describe('a launch', () => {
  it('deletes files that a backup restored without their index', async () => {
    phone.keyValueStore.items.clear();

    app = await startDownloadService(phone);

    await expectDownloads([]);
  });

  it('reports a download whose files are gone', async () => {
    await phone.fileStore.deletePath('downloads');

    app = await startDownloadService(phone);

    expect(app.getStatus(routes.public)).toBe('failed: files_missing');
  });
});

describe('an index that cannot be read at launch', () => {
  beforeEach(async () => {
    jest.spyOn(phone.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Busy'));
    app = await startDownloadService(phone);
  });

  it('is read at the next sync', async () => {
    await app.runSync();

    await expectDownloads(['public', 'shared', 'own']);
  });

  it('is not overwritten by a new download', async () => {
    routes.added = phone.api.addRoute();
    await app.downloadRoute(routes.added);

    app = await startDownloadService(phone);

    await expectDownloads(['public', 'shared', 'own', 'added']);
  });
});

describe('a sync', () => {
  it('marks an edited route as stale, and keeps its copy', async () => {
    editRoute(routes.public);

    await app.runSync();

    expect(app.getStatus(routes.public)).toBe('stale');
    expect((await app.readRoute(routes.public.id)).title).toBe('Castle walk');
  });

  it('removes a deleted route', async () => {
    phone.api.state.routes.delete(routes.public.id);

    await app.runSync();

    await expectDownloads(['shared', 'own']);
  });

  it('removes a route whose link is revoked', async () => {
    revokeLink();

    await app.runSync();

    await expectDownloads(['public', 'own']);
  });

  it('keeps a route that was opened through a newer link', async () => {
    const shareToken = 'b'.repeat(21);
    phone.api.state.shareTokens.set(routes.shared.id, shareToken);
    await openSharedRoute(shareToken);

    await app.runSync();

    await expectDownloads(['public', 'shared', 'own']);
  });

  it('keeps a route that was opened through an older, revoked link', async () => {
    await openSharedRoute('c'.repeat(21));

    await app.runSync();

    await expectDownloads(['public', 'shared', 'own']);
  });

  it.each([
    ['without a network', () => phone.networkMonitor.setConnected(false)],
    [
      "on a proxy's 404 page",
      () => (phone.network.interceptRequest = () => ({ status: 404, body: '<html>' })),
    ],
    ['after the token has expired', () => app.context.sessionStore.setState({ session: null })],
  ])('removes nothing %s', async (_name, injectFault) => {
    injectFault();

    await app.runSync();

    await expectDownloads(['public', 'shared', 'own']);
  });
});

describe('during guidance', () => {
  let endGuidance;
  beforeEach(() => {
    const releaseDownload = app.retainDownload(routes.shared.id);
    endGuidance = () => {
      releaseDownload();
      return settleTransfers();
    };
  });

  it('a revoked route stays until guidance ends', async () => {
    revokeLink();
    await app.runSync();
    await expectDownloads(['public', 'shared', 'own']);

    await endGuidance();

    await expectDownloads(['public', 'own']);
  });

  it('the files that an update replaces stay until guidance ends', async () => {
    editRoute(routes.shared);
    await app.downloadRoute(routes.shared);
    expect(await app.listDirectories()).toHaveLength(4);

    await endGuidance();

    await expectDownloads(['public', 'shared', 'own']);
  });
});

describe('the end of a session', () => {
  it('keeps only public routes after a sign-out', async () => {
    await endSession('signed_out');

    await expectDownloads(['public']);
  });

  it('keeps nothing after an account deletion', async () => {
    await endSession('deleted');

    await expectDownloads([]);
  });

  it('does not wait for the files to be deleted', async () => {
    phone.fileStore.deletePath = () => new Promise(() => {});

    await app.clearAccountData('signed_out');

    expect(await app.readRoute(routes.own.id)).toBeNull();
  });

  it('keeps an own route that turns private after the next sign-in, when that token expires', async () => {
    routes.own.visibility = 'public';
    await app.runSync();
    await endSession('signed_out');
    routes.own.visibility = 'private';
    await app.runSync();

    app.context.sessionStore.setState({ session: null });
    await app.runSync();

    await expectDownloads(['public', 'own']);
  });
});
