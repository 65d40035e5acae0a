import { getCanvasMap } from '@fernmile/fakes/src/canvas-map/testing/getCanvasMap';
import { getDistanceM } from '@fernmile/geometry';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestPhone,
  launchApp,
  launchAsMember,
  pressButton,
  pressControl,
  settleApp,
  typeText,
} from './support';
import { addUtrechtRoute, listCardTitles, UTRECHT } from './support/discovery';

function pressUntilShown(buttonLabel, text) {
  for (let pressCount = 0; pressCount < 20 && !screen.queryByText(text); pressCount++) {
    fireEvent.press(screen.getByLabelText(buttonLabel));
  }
}

async function searchFor(tabName, text) {
  await pressButton('Search places and routes');
  await pressControl('tab', tabName);
  await typeText('Search', text);
  await settleApp();
}

describe('filters', () => {
  it('acceptance check 2: with 10-30 km and cycling, every listed route is cycling and within range', async () => {
    await launchApp();

    await pressButton('Filters');
    await pressControl('checkbox', 'Cycling');
    pressUntilShown('Increase minimum distance', '10 km');
    pressUntilShown('Decrease maximum distance', '30 km');
    await pressButton('Apply · 1 route');

    expect(listCardTitles()).toEqual(['Rhine dam ride']);
    expect(screen.getByLabelText('Filters, 2 active')).toBeOnTheScreen();
  });

  it('are kept across launches', async () => {
    const phone = await launchApp();
    await pressControl('checkbox', 'Kayak');

    await launchApp(phone);

    expect(listCardTitles()).toEqual(['Canal paddle']);
  });

  it('stay a draft when the screen is closed', async () => {
    await launchApp();
    await pressButton('Filters');
    await pressControl('switch', 'Verified only');

    await pressButton('Close');

    expect(listCardTitles()).toHaveLength(6);
  });

  it('are cleared by Reset', async () => {
    await launchApp();
    await pressControl('checkbox', 'Kayak');
    await pressButton('Filters, 1 active');

    await pressButton('Reset');
    await pressButton('Apply · 6 routes');

    expect(listCardTitles()).toHaveLength(6);
  });

  it('can keep to the makers that a member follows', async () => {
    const { api, user } = await launchAsMember();
    api.state.follows.push({ userId: user.id, makerId: api.seededRoutes.ridgeTrail.ownerId });
    await pressButton('Filters');

    await pressControl('switch', 'Following');
    await pressButton('Apply · 2 routes');

    expect(listCardTitles().sort()).toEqual(['Ridge trail', 'Valley grand tour']);
  });
});

describe('search', () => {
  it('acceptance check 3: picking a city moves the map to its area and refreshes the list', async () => {
    const phone = createTestPhone();
    addUtrechtRoute(phone);
    await launchApp(phone);

    await searchFor('Places', 'Utrecht');
    await pressButton(/^Utrecht, City/);

    expect(getDistanceM(getCanvasMap('Map of routes').getViewport().center, UTRECHT)).toBeLessThan(
      100,
    );
    expect(listCardTitles()).toEqual(['Old canal walk']);
  });

  it('offers a picked place again after a restart', async () => {
    const phone = await launchApp();
    await searchFor('Places', 'naaf');
    await pressButton(/^Naafkopf/);

    await launchApp(phone);
    await pressButton('Search places and routes');

    expect(screen.getByText('Naafkopf')).toBeOnTheScreen();
  });

  it('finds routes by keyword', async () => {
    await launchApp();

    await searchFor('Routes', 'old town');

    expect(listCardTitles()).toEqual(['Castle walk']);
  });

  it('offers to search routes when no place matches', async () => {
    await launchApp();
    await searchFor('Places', 'ridge');

    await pressButton('Search routes');

    expect(listCardTitles()).toEqual(['Ridge trail']);
  });

  it('finds routes by the name of their maker', async () => {
    await launchApp();

    await searchFor('Routes', 'cycling club');

    expect(listCardTitles().sort()).toEqual(['Ridge trail', 'Valley grand tour']);
  });

  it('says that it needs a connection', async () => {
    const phone = await launchApp();
    await settleApp(() => phone.networkMonitor.setConnected(false));

    await searchFor('Places', 'Utrecht');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });
});
