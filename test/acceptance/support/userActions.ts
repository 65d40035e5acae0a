import { act, fireEvent, screen, within } from '@testing-library/react-native';

const TIME_STEP_MS = 100;
/** Longer than a closing animation, and shorter than the spinner's delay. */
const SETTLE_DURATION_MS = 300;

/** Advances fake time in steps, so that effects and requests run between them. */
export async function advanceTime(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, remainingMs)));
  }
}

/** Runs a change from outside React, such as a link or a lost connection, and lets the app react. */
export async function settleApp(applyChange = () => {}) {
  await act(async () => void applyChange());
  await advanceTime(SETTLE_DURATION_MS);
}

/** Controls on screens beneath the current one are hidden, so they never match. */
export async function pressControl(role, name, container = screen) {
  fireEvent.press(await container.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressDialogButton(name) {
  await pressControl('button', name, within(await screen.findByTestId('dialog')));
}

/** Opens Discover, Library, Plan or Settings. */
export async function openMainTab(label) {
  fireEvent.press(screen.getByTestId(`tab-${label}`));
  await settleApp();
}

export async function openLibraryTab(label) {
  await openMainTab('Library');
  await pressControl('tab', label);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}

/** Opens Route Detail from the list on the current screen. */
export async function openRouteCard(title) {
  fireEvent.press(
    await screen.findByLabelText(new RegExp(`^${title}, .*\\d`), {}, { timeout: 2000 }),
  );
  await settleApp();
}

export async function pullToRefresh(testId) {
  await settleApp(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
}

/** Completes the email and code steps of the open Sign-in screen. */
export async function submitSignIn(phone, email) {
  await typeText('Email address', email);
  await pressButton('Send code');
  await typeText('Code', phone.api.getSignInCode(email));
}
