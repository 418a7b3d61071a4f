import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { setColorScheme } from './appearance';
import { openConnection } from './database';
import { createDateTimePicker } from './dateTimePicker';
import { pickTextFile } from './documentPicker';
import { writeCacheFile } from './files';
import { triggerHaptic } from './haptics';
import { createPdf } from './pdf';
import { openSettings, savePhoto } from './photoLibrary';
import { readSettings, writeSettings } from './settingsStorage';
import { shareFiles, shareText } from './sharing';
import { hideSplashScreen } from './splashScreen';
import { captureView } from './viewCapture';

/** Returns the phone's services. docs/architecture.md lists each service's interface. */
export function createDeviceServices() {
  return {
    database: { openConnection },
    settingsStorage: { readSettings, writeSettings },
    files: { writeCacheFile },
    documentPicker: { pickTextFile },
    pdf: { createPdf },
    sharing: { shareText, shareFiles },
    viewCapture: { captureView },
    photoLibrary: { savePhoto, openSettings },
    dateTimePicker: createDateTimePicker(),
    appearance: { setColorScheme },
    haptics: { triggerHaptic },
    keepAwake: { activateKeepAwake, deactivateKeepAwake },
    splashScreen: { hideSplashScreen },
    // Date.now() is used because performance.now() stops while the device sleeps.
    clock: { getNow: () => Date.now() },
  };
}
