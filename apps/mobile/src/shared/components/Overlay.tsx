import type { ReactNode } from 'react';
import { Modal, type ModalProps, Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAppContext } from '../appContext';

/** Content over a scrim, above every screen. Android's back button dismisses it. */
export function Overlay({ visible, ...modalProps }: ModalProps): ReactNode {
  // A 401 can open the Sign-in screen from inside a dialog, which must not cover that screen.
  const isSigningIn = useStore(useAppContext().sessionStore, (state) => state.isSignInScreenShown);
  return (
    <Portal>
      <Modal
        visible={visible && !isSigningIn}
        overlayAccessibilityLabel="Dismiss"
        {...modalProps}
      />
    </Portal>
  );
}
