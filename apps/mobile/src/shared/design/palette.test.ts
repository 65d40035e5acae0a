import { hex as getContrastRatio } from 'wcag-contrast';

import { darkPalette, lightPalette } from './palette';
import { TONE_COLORS } from './tones';

const TEXT_ROLES = ['text', 'textMuted', 'action', 'selection', 'error', 'caution'];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, 'surface'],
    [role, 'background'],
  ]),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ...['action', 'selection', 'error'].map((fillRole) => ['onFill', fillRole]),
  ['onWarning', 'warning'],
  ['onHeader', 'header'],
  ['onHeader', 'guidanceBanner'],
];

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('gives all text in the %s palette a contrast of at least 4.5', (_name, palette) => {
  const failingPairs = ROLE_PAIRS.filter(
    ([textRole, fillRole]) => getContrastRatio(palette[textRole], palette[fillRole]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
