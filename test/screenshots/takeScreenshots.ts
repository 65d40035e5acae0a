// `npm run screenshots` regenerates the README's pictures from the sample regions.
import { expect, test } from '@playwright/test';

import {
  configureLocation,
  createMember,
  getControl,
  openMainTab,
  openPreview,
  pressButton,
} from '../e2e/support/preview';

const MONACO = '43.7365,7.4225';
const ROUTE_TITLE = 'The Rock and the Prince’s Palace';
const ANIMATION_DURATION_MS = 2000;
const NAVIGATED_DURATION_MS = 420_000;

const pendingRequests = new Set();

test.beforeEach(({ page }) => {
  pendingRequests.clear();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
});

async function waitForMap(page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect.poll(() => pendingRequests.size, { timeout: 90_000 }).toBe(0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function saveScreenshot(page, name) {
  await waitForMap(page);
  await page.screenshot({ path: `docs/images/${name}.jpg`, quality: 80 });
}

test('Discover, Route Detail and Navigation', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, { position: MONACO });
  await expect(page.getByText(/routes in view/)).toBeVisible();
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await saveScreenshot(page, 'discover');

  await pressButton(page, 'Show list');
  await page.getByTestId('route-card').filter({ hasText: ROUTE_TITLE }).click();
  await saveScreenshot(page, 'route-detail');

  await configureLocation(page, { speedKmh: 4.5 });
  await pressButton(page, 'Navigate');
  await pressButton(page, 'Show elevation profile');
  await page.clock.runFor(NAVIGATED_DURATION_MS);
  await saveScreenshot(page, 'navigation');
});

test('Planner', async ({ page }) => {
  await openPreview(page, { session: await createMember(), position: MONACO });
  await openMainTab(page, 'Plan');
  await pressButton(page, 'Show my location');
  await waitForMap(page);
  for (const [x, y] of [
    [290, 230],
    [160, 330],
    [225, 385],
  ])
    await page.mouse.click(x, y, { delay: 100 });
  await expect(getControl(page, 'button', 'Save')).toBeEnabled();
  await saveScreenshot(page, 'planner');
});
