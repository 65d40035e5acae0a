import { connectSimulation } from '@fernmile/fakes';
import { createApp } from '@fernmile/mobile/src/bootstrap';
import { createSessionStorage } from '@fernmile/mobile/src/features/account/services/sessionStorage';
import { cleanupAsync, render } from '@testing-library/react-native';

import { createTestPhone } from './createTestPhone';
import { settleApp } from './userActions';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Starts the app in a new process on `phone`, after closing whichever app is running. */
export async function launchApp(phone = createTestPhone()) {
  await cleanupAsync();
  const { App, services } = createApp(phone);
  connectSimulation(phone.locationSource, services);
  render(<App />);
  await settleApp();
  return phone;
}

/** Stores a session on the phone, as an earlier sign-in would have, and returns its user. */
export async function storeSession(phone, userOverrides = {}) {
  const session = phone.api.createSession({ displayName: 'Test member', ...userOverrides });
  await createSessionStorage(phone).writeSession(session);
  return session.user;
}

/** Launches the app for a signed-in member, who is `phone.user`. */
export async function launchAsMember(phone = createTestPhone(), userOverrides = {}) {
  phone.user = await storeSession(phone, userOverrides);
  return launchApp(phone);
}
