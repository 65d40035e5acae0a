import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  callApi,
  createMember,
  getControl,
  openMainTab,
  openPreview,
  pressButton,
} from './support/preview';

const TITLE = 'Café & <Casino>';
const WAYPOINTS = [
  { lat: 43.7325, lon: 7.4189 },
  { lat: 43.7393, lon: 7.4272 },
];

async function openMyRoutes(page, session) {
  await openPreview(page, { session });
  await openMainTab(page, 'Library');
  await getControl(page, 'tab', 'My Routes').click();
}

async function exportFile(page, formatLabel) {
  await pressButton(page, `Export ${TITLE}`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, formatLabel),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function importFile(page, file) {
  await pressButton(page, 'Import a route file');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
  await getControl(page, 'radio', 'Walking').click();
  await pressButton(page, 'Import');
}

for (const formatLabel of ['GPX track', 'TCX course']) {
  test(`imports an exported ${formatLabel} with its title and length`, async ({ page }) => {
    const session = await createMember();
    const body = { id: randomUUID(), title: TITLE, activity: 'walk', waypoints: WAYPOINTS };
    const original = await callApi('POST', '/routes', { ...session, body });
    await openMyRoutes(page, session);

    await importFile(page, await exportFile(page, formatLabel));
    await pressButton(page, 'Save route');

    await expect(getControl(page, 'button', 'Navigate')).toBeVisible();
    const { items } = await callApi('GET', '/me/routes', session);
    const importedRoute = items.find(({ id }) => id !== original.id);
    expect(importedRoute.title).toBe(TITLE);
    expect(Math.abs(importedRoute.distanceM / original.distanceM - 1)).toBeLessThan(0.005);
  });
}

test('names the cause when a truncated file is refused', async ({ page }) => {
  await openMyRoutes(page, await createMember());

  await importFile(page, { name: 'ride.gpx', buffer: Buffer.from('<gpx><trk><trkseg><trkpt la') });

  await expect(page.getByText('This file is damaged or incomplete')).toBeVisible();
});
