import noop from 'lodash/noop';
import { browserDatabase } from './browserDatabase';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { documentPicker, files, pdf, photoLibrary, sharing, viewCapture } from './browserFiles';

const SETTINGS_KEY = 'lapcrown.settings';

export function createBrowserServices() {
  return {
    database: browserDatabase,
    settingsStorage: {
      readSettings: async () => JSON.parse(localStorage.getItem(SETTINGS_KEY)),
      writeSettings: async settings => localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
    },
    files,
    documentPicker,
    pdf,
    sharing,
    viewCapture,
    photoLibrary,
    dateTimePicker: { isInline: true, Picker: BrowserDateTimePicker },
    appearance: { setColorScheme: noop },
    haptics: { triggerHaptic: noop },
    keepAwake: { activateKeepAwake: noop, deactivateKeepAwake: noop },
    splashScreen: { hideSplashScreen: noop },
    clock: { getNow: () => Date.now() },
  };
}
