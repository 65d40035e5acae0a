import { expect, test } from '@playwright/test';

import {
  configureLocation,
  createMember,
  getControl,
  openMainTab,
  openPreview,
  pressButton,
} from './support/preview';

const ROUTE_TITLE = 'The Rock and the Prince’s Palace';

function openRoute(page) {
  return page
    .getByTestId('route-card')
    .filter({ hasText: ROUTE_TITLE, visible: true })
    .last()
    .click();
}

/** The number of stored tiles on the navigation map that the browser has decoded. */
function countStoredTiles(page) {
  return page
    .getByLabel('Navigation map')
    .locator('img[src^="data:image/png"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth === 256).length);
}

test('acceptance check 5: a real archive navigates after a restart, with every API call failing', async ({
  page,
}) => {
  await openPreview(page, { session: await createMember() });
  await pressButton(page, 'Show list');
  await openRoute(page);
  await pressButton(page, 'Download');
  await pressButton(page.getByTestId('dialog'), 'Download');
  await expect(getControl(page, 'button', 'Done')).toBeVisible({ timeout: 90_000 });

  await page.route(`${process.env.E2E_API_URL}/**`, (request) =>
    request.abort('internetdisconnected'),
  );
  await page.reload();
  await expect(page.getByText('Search needs a connection')).toBeAttached();
  await openMainTab(page, 'Library');
  await getControl(page, 'tab', 'Downloads').click();
  await openRoute(page);
  await pressButton(page, 'Navigate');
  await configureLocation(page, { speedKmh: 30 });

  await expect.poll(() => countStoredTiles(page)).toBeGreaterThan(0);
  const banner = page.getByTestId('directions-banner');
  await expect(banner).toContainText(/\d+ m/);
  await expect(banner).not.toHaveText(await banner.textContent());
  // Besides the start and the finish, the markers are points of interest.
  expect(await page.getByLabel('Navigation map').getByRole('button').count()).toBeGreaterThan(2);
});
