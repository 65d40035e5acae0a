import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAppContext } from '../appContext';
import { sizes, spacing } from '../design';

const TOAST_DURATION_MS = 3500;

/** Shows the current toast above the tab bar or footer. */
export function ToastHost(): ReactNode {
  const { toastStore } = useAppContext();
  const message = useStore(toastStore, (state) => state.message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => toastStore.setState({ message: null })}
      wrapperStyle={styles.wrapper}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ wrapper: { bottom: sizes.tabBar + spacing.lg } });
