import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard on mount, since it would cover a dialog, a sheet or a message. */
export function useKeyboardDismissal() {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
}
