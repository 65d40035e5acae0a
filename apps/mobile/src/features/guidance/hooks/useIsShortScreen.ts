import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 700;

/** True in landscape and on small phones, where the banner and the card must leave more room. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}

/** The figures are already twice the size of body text, so they grow only where there is room. */
export function useMaxFontScale(): number {
  return useIsShortScreen() ? 1 : 1.2;
}
