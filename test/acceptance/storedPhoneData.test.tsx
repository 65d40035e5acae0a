import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { screen } from '@testing-library/react-native';

import {
  createTestPhone,
  launchApp,
  openLibraryTab,
  openMainTab,
  openRouteCard,
  pressButton,
  pressDialogButton,
  settleApp,
} from './support';

const FIXTURE_DIRECTORY = path.join(__dirname, '../stored-data/fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('phone-'));

/** The phone is offline, so everything that the app shows comes from its storage. */
async function launchFromFixture(fixtureName) {
  const fixture = JSON.parse(gunzipSync(readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName))));
  const phone = createTestPhone();
  phone.networkMonitor.isConnected = false;
  jest.setSystemTime(fixture.savedAtMs);
  await phone.tokenStore.writeToken(fixture.token);
  for (const [key, value] of Object.entries(fixture.items))
    phone.keyValueStore.items.set(key, value);
  for (const [filePath, base64] of fixture.files) {
    phone.fileStore.entries.set(
      filePath,
      base64 === null ? 'directory' : Uint8Array.from(Buffer.from(base64, 'base64')),
    );
  }
  return launchApp(phone);
}

describe.each(FIXTURE_NAMES)('the storage in %s', (fixtureName) => {
  let phone;

  beforeEach(async () => {
    phone = await launchFromFixture(fixtureName);
  });

  it('resumes the interrupted trip with its progress and voice setting', async () => {
    await pressDialogButton('Resume');

    expect(screen.getByLabelText(/Remaining: 0\.9 mi/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Turn voice on' })).toBeOnTheScreen();
  });

  describe('without the trip', () => {
    beforeEach(() => pressDialogButton('Discard'));

    it('keeps the account and the preferences', async () => {
      await openMainTab('Settings');

      expect(screen.getByText('member@fernmile.example')).toBeOnTheScreen();
      expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
      expect(screen.getByText('Nederlands')).toBeOnTheScreen();
    });

    it('keeps the filters', () => {
      expect(screen.getByRole('checkbox', { name: 'Walking' })).toBeChecked();
    });

    it('keeps the recent searches', async () => {
      phone.api.state.sessions.set(await phone.tokenStore.readToken(), phone.api.addUser().id);
      await settleApp(() => phone.networkMonitor.setConnected(true));

      await pressButton('Search places and routes');

      expect(screen.getByText('Vaduz')).toBeOnTheScreen();
    });

    it('keeps the unsaved plan', async () => {
      await openMainTab('Plan');

      expect(
        getCanvasMap('Planner map')
          .getMarkers()
          .map(({ position }) => position),
      ).toEqual(
        expect.arrayContaining([
          [9.515, 47.135],
          [9.53, 47.145],
        ]),
      );
    });

    it('keeps the download with its tiles', async () => {
      await openLibraryTab('Downloads');
      await openRouteCard('Castle walk');

      expect(screen.getByText('From the old town up to the castle.')).toBeOnTheScreen();
      expect(getCanvasMap('Route preview').getTiles()[0].uri).toMatch(/^data:image\/png/);
    });
  });
});
