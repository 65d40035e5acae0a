import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  callApi,
  createEmailAddress,
  createMember,
  getControl,
  openMainTab,
  openPreview,
  pressButton,
  readSignInCode,
} from './support/preview';

test('a recipient opens a link, signs up to bookmark it, and loses it when it is revoked', async ({
  page,
}) => {
  const { token } = await createMember();
  const waypoints = [
    { lat: 43.7347, lon: 7.4214 },
    { lat: 43.7394, lon: 7.4274 },
  ];
  const route = await callApi('POST', '/routes', {
    token,
    body: { id: randomUUID(), title: 'Harbour to casino', activity: 'walk', waypoints },
  });
  const link = await callApi('POST', `/routes/${route.id}/share`, {
    token,
    body: { token: randomUUID().slice(0, 21) },
  });
  const email = createEmailAddress();

  await openPreview(page, { link: link.url });
  await pressButton(page, 'Bookmark');
  await getControl(page, 'textbox', 'Email address').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await getControl(page, 'textbox', 'Code').fill(await readSignInCode(email));
  await getControl(page, 'textbox', 'Display name').fill('Sample recipient');
  await pressButton(page, 'Save name');
  await expect(page.getByText('Bookmarked')).toBeVisible();
  await pressButton(page, 'Back');
  await openMainTab(page, 'Library');
  await expect(page.getByTestId('bookmark-list')).toContainText('Harbour to casino');

  await callApi('DELETE', `/routes/${route.id}/share`, { token });
  await page.evaluate(() => globalThis.simulatedDevice.appLifecycle.setForeground(true));

  await expect(page.getByTestId('bookmark-list')).toContainText('No longer available');
});
