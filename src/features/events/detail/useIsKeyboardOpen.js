import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** True while the keyboard is open for this screen, and not for a screen above it in the stack. */
export function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const subscriptions = [
        Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
        Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
      ];
      return () => {
        subscriptions.forEach(subscription => subscription.remove());
        setIsOpen(false);
      };
    }, []),
  );

  return isOpen;
}
