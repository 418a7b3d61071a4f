import BootSplash from 'react-native-bootsplash';

export function hideSplashScreen() {
  return BootSplash.hide({ fade: true });
}
