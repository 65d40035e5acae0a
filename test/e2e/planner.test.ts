import { expect, test } from '@playwright/test';

import {
  callApi,
  createMember,
  getControl,
  openMainTab,
  openPreview,
  pressButton,
} from './support/preview';

const LA_CONDAMINE = '43.7365,7.4205';

let session;

test.beforeEach(async ({ page }) => {
  session = await createMember();
  await openPreview(page, { session, position: LA_CONDAMINE });
  await openMainTab(page, 'Plan');
  await pressButton(page, 'Show my location');
  await pressButton(page, 'Start here');
});

async function getMarkerCenter(page, name) {
  const { x, y, width, height } = await getControl(page, 'button', name).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function tapBesideStart(page, offsetX, offsetY) {
  const { x, y } = await getMarkerCenter(page, 'Start');
  await page.mouse.click(x + offsetX, y + offsetY);
}

function getRouteLine(page) {
  return page.getByLabel('Planner map').getByTestId('map-line-route');
}

async function saveRoute(page) {
  await pressButton(page, 'Save');
  await getControl(page, 'textbox', 'Title').fill('Harbor walk');
  await pressButton(page, 'Save route');
  await expect(getControl(page, 'button', 'Navigate')).toBeVisible();
  const { items } = await callApi('GET', '/me/routes', session);
  return callApi('GET', `/routes/${items[0].id}`, session);
}

test('saves a route through three tapped waypoints, with named turns', async ({ page }) => {
  await tapBesideStart(page, 50, -40);
  await tapBesideStart(page, 100, -90);

  const route = await saveRoute(page);

  expect(route.waypoints).toHaveLength(3);
  expect(route.instructions.some(({ streetName }) => streetName)).toBe(true);
});

test('redraws the line while a waypoint is still being dragged', async ({ page }) => {
  await tapBesideStart(page, 50, -40);
  const pathBeforeDrag = await getRouteLine(page).getAttribute('d');
  const { x, y } = await getMarkerCenter(page, 'Finish');

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 50, y - 50, { steps: 10 });

  await expect(getRouteLine(page)).not.toHaveAttribute('d', pathBeforeDrag);
});

test('keeps the line and blocks Save for a waypoint far out at sea', async ({ page }) => {
  await tapBesideStart(page, 50, -40);
  await expect(getRouteLine(page)).toBeVisible();
  await pressButton(page, 'Zoom out');

  await tapBesideStart(page, 150, 200);

  await expect(page.getByText('Could not calculate this section')).toBeVisible();
  await expect(getRouteLine(page)).toBeVisible();
  await expect(getControl(page, 'button', 'Save')).toBeDisabled();
});

test('saves a suggested round trip with the length that was offered', async ({ page }) => {
  await pressButton(page, 'Round trip');
  const offer = await page.getByRole('radio', { name: /^Loop 1/ }).getAttribute('aria-label');
  await pressButton(page, 'Use this loop');

  const route = await saveRoute(page);

  expect(route.isLoop).toBe(true);
  expect(offer).toContain(`${(route.distanceM / 1000).toFixed(1)} km`);
});
