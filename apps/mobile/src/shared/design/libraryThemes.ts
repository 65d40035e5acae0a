import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette } from './palette';

export function createPaperTheme(isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? darkPalette : lightPalette;
  const { surface } = palette;
  return {
    ...baseTheme,
    roundness: 8,
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: palette.action,
      onPrimary: palette.onFill,
      primaryContainer: palette.actionTint,
      onPrimaryContainer: palette.action,
      secondary: palette.selection,
      secondaryContainer: palette.selectionTint,
      onSecondaryContainer: palette.selection,
      error: palette.error,
      background: palette.background,
      surface,
      surfaceVariant: palette.surfaceMuted,
      onSurface: palette.text,
      onSurfaceVariant: palette.textMuted,
      outline: palette.outline,
      outlineVariant: palette.divider,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigatorTheme(isDark: boolean): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const palette = isDark ? darkPalette : lightPalette;
  return {
    ...baseTheme,
    colors: {
      primary: palette.action,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.divider,
      notification: palette.error,
    },
  };
}
