import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows } from '../design';
import { AppIconButton, type AppIconButtonProps } from './AppIconButton';

/** A square button that floats over the map. */
export function MapButton({ style, ...buttonProps }: AppIconButtonProps): ReactNode {
  return <AppIconButton fillColor="surface" style={[styles.button, style]} {...buttonProps} />;
}

const styles = StyleSheet.create({ button: { borderRadius: radii.control, ...shadows.control } });
