// The default store is the one that iOS excludes from iCloud backup.
import AsyncStorage from '@react-native-async-storage/async-storage';

const SETTINGS_KEY = 'lapcrown.settings';

/** Resolves the stored settings, or null before the first write. */
export async function readSettings() {
  const json = await AsyncStorage.getItem(SETTINGS_KEY);
  return json === null ? null : JSON.parse(json);
}

export function writeSettings(settings) {
  return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
