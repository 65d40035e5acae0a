import type { TextStyle, ViewStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  gutter: 16,
} as const;

export const radii = { tag: 6, control: 8, card: 12, sheet: 16, chip: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, mainButton: 52, tabBar: 60, formWidth: 480 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
  control: { boxShadow: '0 2px 5px rgba(0, 0, 0, 0.2)' },
  overlay: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' },
} as const satisfies Record<string, ViewStyle>;
