import { expect, test } from '@playwright/test';

import { callApi, getControl, openMainTab, openPreview, pressButton } from './support/preview';

const MONACO = '43.738,7.424';
const MAHE = '-4.62,55.45';

async function pressRepeatedly(page, name, pressCount) {
  for (let index = 0; index < pressCount; index++) await pressButton(page, name);
}

async function fetchBestTitle(bbox) {
  return (await callApi('GET', `/routes?bbox=${bbox}&limit=1`)).items[0].title;
}

test('acceptance check 1: a new install opens on the map at the device position, with routes, and Library asks to sign in', async ({
  page,
}) => {
  await openPreview(page, { position: MONACO });

  await expect(page.getByLabel('Your position')).toBeInViewport();
  await expect(page.getByTestId('route-results')).toContainText(
    await fetchBestTitle('7.4,43.72,7.44,43.75'),
  );
  await openMainTab(page, 'Library');
  await expect(getControl(page, 'button', 'Sign in')).toBeVisible();
});

test('acceptance check 2: with 10-30 km and cycling, every listed route is cycling and within range', async ({
  page,
}) => {
  await openPreview(page, { position: MAHE });

  await pressButton(page, 'Filters');
  await getControl(page, 'checkbox', 'Cycling').click();
  await pressRepeatedly(page, 'Increase minimum distance', 4);
  await pressRepeatedly(page, 'Decrease maximum distance', 10);
  await page.getByRole('button', { name: /^Apply/ }).click();

  const cards = page.getByTestId('route-card');
  const matchingCards = cards.and(page.getByLabel(/, Cycling, [12]\d\.\d km/));
  await expect(getControl(page, 'button', 'Filters, 2 active')).toBeVisible();
  await expect(matchingCards.first()).toBeVisible();
  await expect(cards).toHaveCount(await matchingCards.count());
});

test('acceptance check 3: picking a city moves the map to its area and refreshes the list', async ({
  page,
}) => {
  await openPreview(page, { position: MONACO });

  await pressButton(page, 'Search places and routes');
  await getControl(page, 'textbox', 'Search').fill('Victoria, Seychelles');
  await page.getByRole('button', { name: /^Victoria, (Town|City)/ }).click();

  await expect(page.getByTestId('route-results')).toContainText(
    await fetchBestTitle('55.44,-4.63,55.47,-4.61'),
  );
  await expect(page.getByLabel('Your position')).not.toBeInViewport();
});
