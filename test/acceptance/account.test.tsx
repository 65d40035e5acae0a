import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestPhone,
  launchApp,
  launchAsMember,
  openMainTab,
  pressButton,
  pressControl,
  pressDialogButton,
  settleApp,
  storeSession,
  submitSignIn,
  typeText,
} from './support';

const EMAIL = 'member@fernmile.example';

async function openSignIn() {
  const phone = await launchApp();
  phone.api.addUser({ email: EMAIL });
  await openMainTab('Settings');
  await pressButton('Sign in');
  return phone;
}

async function requestCode(email = EMAIL) {
  await typeText('Email address', email);
  await pressButton('Send code');
}

describe('signing in', () => {
  it('accepts an address typed with capitals and surrounding spaces', async () => {
    const phone = await openSignIn();

    await requestCode('  Member@Fernmile.Example ');
    await typeText('Code', phone.api.getSignInCode(EMAIL));

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('accepts a code pasted with spaces', async () => {
    const phone = await openSignIn();
    await requestCode();
    const code = phone.api.getSignInCode(EMAIL);
    phone.clipboard.text = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;

    await pressButton('Paste code');

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it('asks a new member for a display name', async () => {
    const phone = await openSignIn();
    await submitSignIn(phone, 'new@fernmile.example');

    await typeText('Display name', 'Hill walker');
    await pressButton('Save name');

    expect(screen.getByText('Hill walker')).toBeOnTheScreen();
  });

  it('says when the code is wrong', async () => {
    const phone = await openSignIn();
    await requestCode();

    await typeText('Code', phone.api.getSignInCode(EMAIL) === '000000' ? '111111' : '000000');

    expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
  });

  it('says when the code has expired', async () => {
    const phone = await openSignIn();
    await requestCode();
    phone.api.state.signInCodes.clear();

    await typeText('Code', '123456');

    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('accepts a resent code', async () => {
    const phone = await openSignIn();
    await requestCode();
    phone.api.state.signInCodes.clear();

    await pressButton('Resend code');
    await typeText('Code', phone.api.getSignInCode(EMAIL));

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  it.each([
    [429, { code: 'rate_limited', retryAfterS: 1800 }, 'Too many attempts. Try again in 30 min.'],
    [503, { code: 'mail_unavailable' }, /could not send the email/],
  ])('explains a %i reply to the code request', async (status, body, expectedMessage) => {
    const phone = await openSignIn();
    phone.network.interceptRequest = () => ({ status, body: { ...body, message: '' } });

    await requestCode();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays closed when the user declines above a list that needs an account', async () => {
    const phone = await launchAsMember();
    await openMainTab('Settings');
    await pressButton('Following');
    phone.api.state.sessions.clear();
    await settleApp(() => phone.appLifecycle.setForeground(true));

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Following' })).toBeOnTheScreen();
  });

  it('reports a timeout after 15 s', async () => {
    const phone = await openSignIn();
    phone.network.latencyMs = 60_000;

    await requestCode();
    await advanceTime(15_000);

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  });
});

describe('the stored session', () => {
  it('survives an app restart', async () => {
    const phone = await openSignIn();
    await submitSignIn(phone, EMAIL);

    await launchApp(phone);
    await openMainTab('Settings');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('keeps the token out of the key-value store', async () => {
    const phone = await openSignIn();

    await submitSignIn(phone, EMAIL);

    expect([...phone.keyValueStore.items.values()].join()).not.toContain(
      await phone.tokenStore.readToken(),
    );
  });

  it('is read once a locked keychain opens', async () => {
    const phone = createTestPhone();
    await storeSession(phone, { email: EMAIL });
    phone.tokenStore.isLocked = true;
    await launchApp(phone);
    phone.tokenStore.isLocked = false;

    await settleApp(() => phone.appLifecycle.setForeground(true));
    await openMainTab('Settings');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('is not revived by a token from an earlier install', async () => {
    const phone = createTestPhone();
    await storeSession(phone);
    phone.keyValueStore.items.clear();

    await launchApp(phone);
    await openMainTab('Library');

    expect(screen.getByText('Sign in to see your library')).toBeOnTheScreen();
  });

  it('ends on the server at sign-out', async () => {
    const phone = await launchAsMember();
    await openMainTab('Settings');

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(phone.api.state.sessions.size).toBe(0);
  });

  it('is removed from the phone at a sign-out without a connection', async () => {
    const phone = await launchAsMember();
    await openMainTab('Settings');
    await settleApp(() => phone.networkMonitor.setConnected(false));

    await pressButton('Sign out');
    await pressDialogButton('Sign out');

    expect(await phone.tokenStore.readToken()).toBeNull();
  });
});

describe('Settings', () => {
  it('deletes the account after confirmation', async () => {
    const phone = await launchAsMember();
    await openMainTab('Settings');

    await pressButton('Delete account');
    await pressDialogButton('Delete');

    expect(phone.api.state.users.has(phone.user.id)).toBe(false);
    expect([...phone.keyValueStore.items.values()].join()).not.toContain(phone.user.email);
  });

  it('sends units that were changed offline once the connection returns', async () => {
    const phone = await launchAsMember();
    await openMainTab('Settings');
    await settleApp(() => phone.networkMonitor.setConnected(false));
    await pressControl('radio', 'Miles');

    await settleApp(() => phone.networkMonitor.setConnected(true));

    expect(phone.api.state.users.get(phone.user.id).units).toBe('mi');
  });

  it('keeps the voice language across a restart', async () => {
    const phone = await launchApp();
    await openMainTab('Settings');
    await pressButton('Voice language');
    await pressControl('radio', 'Nederlands');

    await launchApp(phone);
    await openMainTab('Settings');

    expect(screen.getByText('Nederlands')).toBeOnTheScreen();
  });
});
