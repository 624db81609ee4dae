import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** For a view that covers the screen: dismisses the keyboard on mount, and calls `onClose` on Android back. */
export function useOverlay(onClose: () => void): void {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}
