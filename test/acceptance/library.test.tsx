import { screen } from '@testing-library/react-native';

import {
  createTestPhone,
  launchApp,
  launchAsMember,
  openLibraryTab,
  openMainTab,
  openRouteCard,
  pressButton,
  pressControl,
  pressDialogButton,
  pullToRefresh,
  settleApp,
  storeSession,
  submitSignIn,
  typeText,
} from './support';

const NO_BOOKMARKS_TEXT = 'No bookmarks yet — tap the bookmark on any route';
const SHARE_TOKEN = 'abcdefghij_KLMNOPQ-12';
const SHARE_URL = `https://fernmile.example/s/${SHARE_TOKEN}`;

async function openOwnRoute(routeOverrides) {
  const phone = createTestPhone();
  phone.user = await storeSession(phone);
  phone.ownRoute = phone.api.addRoute({
    title: 'Evening stroll',
    ownerId: phone.user.id,
    makerName: phone.user.displayName,
    visibility: 'private',
    ...routeOverrides,
  });
  await launchApp(phone);
  await openLibraryTab('My Routes');
  await openRouteCard('Evening stroll');
  return phone;
}

async function openEditor(routeOverrides) {
  const phone = await openOwnRoute(routeOverrides);
  await pressButton('More');
  await pressButton('Edit details');
  return phone;
}

/** A phone of someone who has received `SHARE_URL`. */
function createRecipientPhone() {
  const phone = createTestPhone();
  const route = phone.api.addRoute({ title: 'Evening stroll', visibility: 'shared' });
  phone.api.state.shareTokens.set(route.id, SHARE_TOKEN);
  return phone;
}

describe('bookmarks', () => {
  it('acceptance check 4: a bookmarked route appears in Library, and a second tap removes it', async () => {
    await launchAsMember();
    await openRouteCard('Castle walk');

    await pressButton('Bookmark');
    await pressButton('Back');
    await openLibraryTab('Bookmarks');
    expect(screen.getByTestId('bookmark-list')).toHaveTextContent(/Castle walk/);

    await openRouteCard('Castle walk');
    await pressButton(/Remove bookmark/);
    await pressButton('Back');
    expect(screen.getByText(NO_BOOKMARKS_TEXT)).toBeOnTheScreen();
  });

  it('are completed after a signed-out user signs in', async () => {
    const phone = await launchApp();
    await openRouteCard('Castle walk');

    await pressButton('Bookmark');
    await submitSignIn(phone, phone.api.addUser().email);

    expect(screen.getByText('Bookmarked')).toBeOnTheScreen();
  });

  it('are not made when the user closes Sign-in', async () => {
    await launchApp();
    await openRouteCard('Castle walk');

    await pressButton('Bookmark');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Bookmark' })).toBeOnTheScreen();
  });

  describe('after a 401', () => {
    let phone;

    beforeEach(async () => {
      phone = await launchAsMember();
      await openRouteCard('Castle walk');
      phone.api.state.sessions.clear();
      await pressButton('Bookmark');
    });

    it('are completed when the same member signs in', async () => {
      await submitSignIn(phone, phone.user.email);

      expect(screen.getByText('Bookmarked')).toBeOnTheScreen();
    });

    it('are not repeated for another member', async () => {
      await submitSignIn(phone, phone.api.addUser().email);

      expect(phone.api.state.bookmarks).toEqual([]);
    });
  });
});

describe('My Routes', () => {
  it('invites a new member to plan', async () => {
    await launchAsMember();

    await openLibraryTab('My Routes');

    expect(screen.getByText('Plan your first route')).toBeOnTheScreen();
  });

  it('shows nothing of the previous member after a change of account', async () => {
    const phone = await openOwnRoute();
    await pressButton('Back');
    phone.api.state.sessions.clear();
    await pullToRefresh('own-route-list');
    phone.network.interceptRequest = ({ url }) =>
      url.includes('/me/routes') ? { status: 502 } : undefined;

    await submitSignIn(phone, phone.api.addUser().email);

    expect(screen.getByTestId('own-route-list')).not.toHaveTextContent(/Evening stroll/);
  });
});

describe('Route Editor', () => {
  it('shows a saved title in My Routes', async () => {
    await openEditor();

    await typeText('Title', 'Sunset stroll');
    await pressButton('Save route');
    await pressButton('Back');

    expect(screen.getByTestId('own-route-list')).toHaveTextContent(/Sunset stroll/);
  });

  it('requires a title', async () => {
    await openEditor();

    await typeText('Title', '  ');
    await pressButton('Save route');

    expect(screen.getByText('Enter a title of at least 3 characters')).toBeOnTheScreen();
  });

  it('keeps the typed text when saving fails', async () => {
    const phone = await openEditor();
    await typeText('Description', 'Best after rain');
    await settleApp(() => phone.networkMonitor.setConnected(false));

    await pressButton('Save route');

    expect(screen.getByText(/The route was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Best after rain');
  });

  it('completes a save that a 401 interrupted', async () => {
    const phone = await openEditor();
    await typeText('Description', 'Best after rain');
    phone.api.state.sessions.clear();
    await pressButton('Save route');

    await settleApp(() => phone.appLifecycle.setForeground(true));
    await submitSignIn(phone, phone.user.email);

    expect(screen.getByTestId('route-detail')).toHaveTextContent(/Best after rain/);
  });

  it('keeps a visibility that was changed on another phone', async () => {
    const phone = await openEditor({ visibility: 'public' });
    await typeText('Title', 'Sunset stroll');
    phone.ownRoute.visibility = 'private';
    await settleApp(() => phone.appLifecycle.setForeground(true));

    await pressButton('Save route');

    expect(phone.ownRoute).toMatchObject({ title: 'Sunset stroll', visibility: 'private' });
  });

  it('asks before discarding typed text', async () => {
    await openEditor();
    await typeText('Description', 'Best after rain');

    await pressButton('Close');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Best after rain');
  });

  it('shows the start and finish before a route becomes public', async () => {
    await openEditor();

    await pressControl('radio', 'Public');

    expect(screen.getByText(/Others will see where this route starts and ends/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Finish')).toBeOnTheScreen();
  });

  it('deletes a route after confirmation', async () => {
    await openEditor();

    await pressButton('Delete route');
    await pressDialogButton('Delete');

    expect(screen.getByText('Plan your first route')).toBeOnTheScreen();
  });
});

describe('a share link', () => {
  const findRouteHeading = () => screen.findByRole('heading', { name: 'Evening stroll' });

  it('makes a private route shared', async () => {
    await openOwnRoute();

    await pressButton('Share');
    await pressButton('Create link');
    await pressButton('Close');

    expect(screen.getByText('Shared')).toBeOnTheScreen();
  });

  it('opens the route on a cold start, without an account', async () => {
    const phone = createRecipientPhone();
    phone.linkSource.initialUrl = SHARE_URL;

    await launchApp(phone);

    expect(await findRouteHeading()).toBeOnTheScreen();
  });

  it('opens the route in a running app, through the app’s own scheme', async () => {
    const phone = await launchApp(createRecipientPhone());

    await settleApp(() => phone.linkSource.openUrl(`fernmile://s/${SHARE_TOKEN}`));

    expect(await findRouteHeading()).toBeOnTheScreen();
  });

  it('opens the route for a member with an expired token who closes Sign-in', async () => {
    const phone = await launchAsMember(createRecipientPhone());
    phone.api.state.sessions.clear();
    await settleApp(() => phone.linkSource.openUrl(SHARE_URL));

    await pressButton('Close');

    expect(await findRouteHeading()).toBeOnTheScreen();
  });

  it('waits until an open Sign-in screen closes', async () => {
    const phone = await launchApp(createRecipientPhone());
    await openMainTab('Plan');
    await settleApp(() => phone.linkSource.openUrl(SHARE_URL));

    await pressButton('Close');

    expect(await findRouteHeading()).toBeOnTheScreen();
  });

  it('leaves an unavailable bookmark at the next sync once revoked', async () => {
    const phone = await launchAsMember(createRecipientPhone());
    await settleApp(() => phone.linkSource.openUrl(SHARE_URL));
    await pressButton('Bookmark');
    await pressButton('Back');
    await openLibraryTab('Bookmarks');
    phone.api.state.shareTokens.clear();

    await settleApp(() => phone.appLifecycle.setForeground(true));

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText('Evening stroll')).toBeNull();
  });
});

it('opens a public route from the link in a report', async () => {
  const phone = await launchApp();
  const route = phone.api.addRoute({ title: 'Reported ride' });

  await settleApp(() => phone.linkSource.openUrl(`fernmile://routes/${route.id}`));

  expect(screen.getByRole('heading', { name: 'Reported ride' })).toBeOnTheScreen();
});
