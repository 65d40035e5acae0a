import { act, screen, within } from '@testing-library/react-native';

import { createTestPhone } from './createTestPhone';
import { launchApp } from './launchApp';
import { openRouteCard, pressButton } from './userActions';

/** "Castle walk" runs 1 km north, turns right onto Schlossweg, and runs 1 km east. */
export async function startNavigation(phone = createTestPhone(), routeTitle = 'Castle walk') {
  await launchApp(phone);
  await openRouteCard(routeTitle);
  await pressButton('Navigate');
  return phone;
}

/** Sets `fields` of the simulated GPS, and lets it report one fix a second. */
export async function simulateTravel(phone, durationS, fields = {}) {
  Object.assign(phone.locationSource, fields);
  for (let second = 0; second < durationS; second++) {
    await act(async () => {
      phone.locationSource.emitNextFix();
      await jest.advanceTimersByTimeAsync(1000);
    });
  }
}

export function getBanner() {
  return within(screen.getByTestId('directions-banner'));
}

export function listSpokenTexts(phone) {
  return phone.speechOutput.utterances.map(({ text }) => text);
}
