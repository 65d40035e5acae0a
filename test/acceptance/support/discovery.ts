import { screen } from '@testing-library/react-native';

import { buildGeometry } from '../../support/routeFixtures';

export const UTRECHT = [5.1222, 52.0908];

export function addUtrechtRoute({ api }) {
  api.addRoute({
    title: 'Old canal walk',
    geometry: buildGeometry([{ bearingDeg: 0, distanceM: 3000 }], UTRECHT),
  });
}

export function listCardTitles() {
  return screen
    .queryAllByTestId('route-card')
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}
