import type { PoiCategory, SurfaceType } from '@fernmile/contracts';

/** Colors by role. `onFill` is text on an `action`, `selection` or `error` fill. */
export const lightPalette = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F0F0',
  text: '#1A1A1A',
  textMuted: '#666666',
  outline: '#CCCCCC',
  divider: '#E0E0E0',
  scrim: 'rgba(0, 0, 0, 0.5)',
  action: '#2E7D32',
  actionTint: '#E8F5E9',
  selection: '#1565C0',
  selectionTint: '#E3F2FD',
  error: '#C62828',
  errorTint: '#FFEBEE',
  onFill: '#FFFFFF',
  warning: '#FF9800',
  onWarning: '#1A1A1A',
  caution: '#8A4B00',
  cautionTint: '#FFF4DB',
  star: '#D97706',
  header: '#2E7D32',
  guidanceBanner: '#1B5E20',
  onHeader: '#FFFFFF',
  chartFill: '#C8E6C9',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  background: '#121412',
  surface: '#1E211E',
  surfaceMuted: '#2B2F2B',
  text: '#F0F0F0',
  textMuted: '#B0B5B0',
  outline: '#555B55',
  divider: '#363B36',
  scrim: 'rgba(0, 0, 0, 0.65)',
  action: '#81C784',
  actionTint: '#1F3521',
  selection: '#90CAF9',
  selectionTint: '#16304A',
  error: '#FF9C94',
  errorTint: '#45201E',
  onFill: '#10160F',
  warning: '#FF9800',
  onWarning: '#1A1A1A',
  caution: '#FFCC80',
  cautionTint: '#3D2E12',
  star: '#FFB74D',
  header: '#1B3D1E',
  guidanceBanner: '#1B5E20',
  onHeader: '#FFFFFF',
  chartFill: '#2A4A2D',
};

/** Lines and markers. The outdoor map is light in both color schemes, so these do not change. */
export const mapColors = {
  route: '#4CAF50',
  routeCasing: '#1A365D',
  guidedRoute: '#2196F3',
  inactiveRoute: '#888888',
  failure: '#C62828',
  pin: '#2E7D32',
  selectedPin: '#1565C0',
  start: '#2E7D32',
  via: '#1565C0',
  end: '#C62828',
  insertion: '#7E57C2',
  userPosition: '#1565C0',
  onMarker: '#FFFFFF',
} as const;

/** Fills behind a white icon. */
export const POI_CATEGORY_COLORS: Record<PoiCategory, string> = {
  nature: '#2E7D32',
  culture: '#7E57C2',
  recreation: '#C2185B',
  transport: '#6B7280',
  hospitality: '#BF360C',
  services: '#1565C0',
};

export const SURFACE_BAR_COLORS: Record<SurfaceType, string> = {
  paved: '#607D8B',
  cobblestones: '#7E57C2',
  gravel: '#E0A030',
  ground: '#8D6E63',
  water: '#2196F3',
  unknown: '#BDBDBD',
};
