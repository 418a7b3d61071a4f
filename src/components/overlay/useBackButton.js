import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` instead of navigating back when Android's back button is pressed. */
export function useBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
