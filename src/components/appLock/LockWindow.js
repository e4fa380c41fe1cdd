import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import DialogWindow from '../common/overlays/DialogWindow.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';

/** An opaque page above every screen, sheet and viewer. Android's back button leaves the app. */
export default function LockWindow({ children }) {
  // A deep link can open a form that focuses its input, whose keyboard would cover this page.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <DialogWindow onRequestClose={() => BackHandler.exitApp()}>
      <ScrollScreen>{children}</ScrollScreen>
    </DialogWindow>
  );
}
