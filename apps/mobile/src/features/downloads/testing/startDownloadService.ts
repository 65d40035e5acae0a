import { createTestPhone } from '../../../../../../test/acceptance/support/createTestPhone';
import { createAppContext } from '../../../shared/appContext';
import { createDownloadService } from '../services/downloadService';
import { findEntry, getDownloadState } from '../store/downloadStores';

/** Advances the fake timers past every retry of a running transfer. */
export function settleTransfers() {
  return jest.advanceTimersByTimeAsync(13_000);
}

/** Starts the service, without React, in a new process on `phone`, whose member is signed in. */
export async function startDownloadService(phone = createTestPhone()) {
  phone.session ??= phone.api.createSession();
  const context = createAppContext(phone);
  context.sessionStore.setState({ session: phone.session });
  const service = createDownloadService(context);
  await service.restoreState();
  await settleTransfers();

  return {
    ...service,
    phone,
    context,
    async downloadRoute(route, shareToken) {
      service.startDownload({ route, shareToken }, 'bbox');
      await settleTransfers();
    },
    async runSync() {
      await service.syncState();
      await settleTransfers();
    },
    /** The state, followed by the cause of a failure. `undefined` without a download. */
    getStatus(route) {
      const entry = findEntry(service, route.id);
      return entry && [getDownloadState(entry), entry.transfer?.failure].filter(Boolean).join(': ');
    },
    listDirectories: () => phone.fileStore.listDirectory('downloads'),
  };
}

/** Changes a route of the fake API, as an edit by its owner would. */
export function editRoute(route) {
  Object.assign(route, { title: 'Edited walk', updatedAt: '2027-01-01T00:00:00.000Z' });
}

/** Replaces the bytes of each archive with the result of `getBytes`. */
export function interceptArchives({ network, api }, getBytes) {
  network.interceptRequest = (request) => {
    if (!request.url.endsWith('.zip')) return undefined;
    const bytes = getBytes(api.handleRequest(request).body, request);
    return Promise.resolve(bytes).then((body) => ({ status: 200, body }));
  };
}
