// Uses every feature that stores something, then saves the phone's storage as this release's
// fixture. It needs Jest's React Native environment: run it with `npm run fixtures`.
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';

import { version } from '../../package.json';
import {
  advanceTime,
  createTestPhone,
  launchAsMember,
  openMainTab,
  openRouteCard,
  pressButton,
  pressControl,
  pressDialogButton,
  settleApp,
  typeText,
} from '../acceptance/support';
import { simulateTravel } from '../acceptance/support/guidanceActions';

async function changePreferences() {
  await openMainTab('Settings');
  await pressControl('radio', 'Miles');
  await pressButton('Voice language');
  await pressControl('radio', 'Nederlands');
}

async function startPlan() {
  await openMainTab('Plan');
  await settleApp(() => getCanvasMap('Planner map').pressPosition([9.515, 47.135]));
  await settleApp(() => getCanvasMap('Planner map').pressPosition([9.53, 47.145]));
}

async function searchAndFilter() {
  await openMainTab('Discover');
  await pressButton('Search places and routes');
  await typeText('Search', 'Vaduz');
  await settleApp();
  await pressButton(/^Vaduz/);
  await pressControl('checkbox', 'Walking');
  await advanceTime(1000);
}

async function downloadAndNavigate(phone) {
  await openRouteCard('Castle walk');
  await pressButton('Download');
  await pressDialogButton('Download');
  await pressButton('Done');
  await pressButton('Navigate');
  await pressButton('Turn voice off');
  await simulateTravel(phone, 12, { speedKmh: 4, distanceM: 500 });
}

it('writes the phone storage fixture', async () => {
  const phone = await launchAsMember(createTestPhone(), { email: 'member@fernmile.example' });
  await changePreferences();
  await startPlan();
  await searchAndFilter();
  await downloadAndNavigate(phone);

  const fixture = {
    savedAtMs: Date.now(),
    token: await phone.tokenStore.readToken(),
    items: Object.fromEntries(phone.keyValueStore.items),
    // Base64, or `null` for a directory.
    files: [...phone.fileStore.entries].map(([path, entry]) => [
      path,
      entry === 'directory' ? null : Buffer.from(entry).toString('base64'),
    ]),
  };

  expect(fixture.token).not.toBeNull();
  writeFileSync(
    `${__dirname}/fixtures/phone-${version}.json.gz`,
    gzipSync(JSON.stringify(fixture)),
  );
});
