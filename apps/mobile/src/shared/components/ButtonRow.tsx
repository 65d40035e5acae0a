import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import { AppButton, type AppButtonProps } from './AppButton';

/** Buttons that share a row, and stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: readonly AppButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <AppButton key={index} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: 110 },
});
