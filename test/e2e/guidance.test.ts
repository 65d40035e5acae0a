import { expect, test } from '@playwright/test';

import { configureLocation, getControl, openPreview, pressButton } from './support/preview';

const ROUTE_TITLE = 'Port Hercule to Larvotto Beach';

test('an explorer finds a route on the map and is guided to its end', async ({ page }) => {
  await page.clock.install();
  await openPreview(page);
  await pressButton(page, 'Show list');
  await page.getByLabel(new RegExp(`^${ROUTE_TITLE}, .*\\d`)).click();
  await configureLocation(page, { speedKmh: 60 });

  await pressButton(page, 'Navigate');
  await expect(page.getByTestId('directions-banner')).toContainText(/\d+ m/);
  await expect(async () => {
    await page.clock.runFor(20_000);
    await expect(getControl(page, 'heading', 'You have arrived')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });

  await expect(page.getByRole('group', { name: /^Distance: 2\.\d km$/ })).toBeVisible();
  const spokenTexts = await page.evaluate(() =>
    globalThis.simulatedDevice.speechOutput.utterances.map(({ text }) => text),
  );
  expect(spokenTexts).toContainEqual(expect.stringMatching(/turn (left|right) onto /i));
  expect(spokenTexts.join(' ')).not.toMatch(/off route|wrong way/);

  await pressButton(page, 'Done');
  await expect(getControl(page, 'button', 'Navigate')).toBeVisible();
});
