import { useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** The layer above every screen, sheet and viewer. `onRequestClose` is Android's back button. */
export default function DialogWindow({ onRequestClose, children }) {
  // The keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses a Modal while a sheet, viewer or picker is presented, and React Native never retries.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
