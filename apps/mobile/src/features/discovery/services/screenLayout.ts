import { sizes, spacing } from '../../../shared/design';

export const SEARCH_FIELD_HEIGHT = 48;
export const CHIP_BAR_HEIGHT = 56;
/** Without the top inset. */
export const HEADER_HEIGHT = spacing.sm + SEARCH_FIELD_HEIGHT + CHIP_BAR_HEIGHT;
export const SHEET_HANDLE_HEIGHT = 16;

/** Indexes of the sheet's snap points. */
export const SHEET_STOPS = { collapsed: 0, half: 1, full: 2 };

const COLLAPSED_SHEET_HEIGHT = SHEET_HANDLE_HEIGHT + sizes.touchTarget + spacing.xs;
const HALF_SHEET_SHARE = 0.4;

/** The sheet's height at each of `SHEET_STOPS`, given the height beneath the header. */
export function getSheetHeights(availableHeight: number): number[] {
  const halfHeight =
    COLLAPSED_SHEET_HEIGHT + (availableHeight - COLLAPSED_SHEET_HEIGHT) * HALF_SHEET_SHARE;
  return [COLLAPSED_SHEET_HEIGHT, Math.round(halfHeight), availableHeight];
}
