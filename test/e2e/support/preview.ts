import { randomUUID } from 'node:crypto';

/** Calls the real API, and returns the parsed reply. */
export async function callApi(method, path, { token, body } = {}) {
  const response = await fetch(process.env.E2E_API_URL + path, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
  return text === '' ? undefined : JSON.parse(text);
}

export function createEmailAddress() {
  return `member-${randomUUID().slice(0, 8)}@fernmile.example`;
}

export async function readSignInCode(email) {
  return (await callApi('GET', `/dev/inbox/${email}`)).code;
}

/** Creates a member through the API, and returns `{ token, user }`. */
export async function createMember(displayName = 'Sample member') {
  const email = createEmailAddress();
  await callApi('POST', '/auth/code', { body: { email } });
  const { token } = await callApi('POST', '/auth/verify', {
    body: { email, code: await readSignInCode(email) },
  });
  return { token, user: await callApi('PATCH', '/me', { token, body: { displayName } }) };
}

/** Opens the preview, signed in if `session` is given. Other options become its URL parameters. */
export async function openPreview(page, { session, ...urlParameters } = {}) {
  if (session) {
    await page.addInitScript(({ token, user }) => {
      if (localStorage.getItem('account')) return;
      localStorage.setItem('token', token);
      localStorage.setItem('account', JSON.stringify({ state: { user }, version: 1 }));
    }, session);
  }
  const query = new URLSearchParams({
    api: process.env.E2E_API_URL,
    controls: 'off',
    ...urlParameters,
  });
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`, { timeout: 180_000 });
}

/** Controls on screens beneath the current one are hidden, so they never match. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressButton(page, name) {
  return getControl(page, 'button', name).click();
}

export function openMainTab(page, label) {
  return page.getByTestId(`tab-${label}`).click();
}

/** Sets fields of the preview's `SimulatedLocationSource`, such as `speedKmh`. */
export function configureLocation(page, fields) {
  return page.evaluate(
    (values) => void Object.assign(globalThis.simulatedDevice.locationSource, values),
    fields,
  );
}
