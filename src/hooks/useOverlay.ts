import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** For a view that covers the screen: dismisses the keyboard on mount, and calls `onClose` on Android back. */
export function useOverlay(onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => Keyboard.dismiss(), []);
  // The latest listener runs first, so subscribing again would take the event from an overlay above this one.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
