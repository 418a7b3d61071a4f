import { Pressable } from 'react-native';
import { TEST_NOW } from './builders';
import { createInMemoryRepository } from './createInMemoryRepository';

/** Choose a value with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDateTimePicker({ mode, onChange }) {
  return <Pressable testID={`${mode}-picker`} onChange={onChange} />;
}

/** Returns services over an in-memory database that holds `collections`. Each call succeeds. */
export async function createFakeServices({ collections, settings = null } = {}) {
  const { database } = await createInMemoryRepository(collections);
  let storedSettings = settings;
  let now = TEST_NOW;
  return {
    database,
    settingsStorage: {
      readSettings: jest.fn(async () => storedSettings),
      writeSettings: jest.fn(async nextSettings => {
        storedSettings = nextSettings;
      }),
    },
    files: { writeCacheFile: jest.fn(async fileName => `file:///cache/${fileName}`) },
    documentPicker: { pickTextFile: jest.fn(async () => ({ status: 'cancelled' })) },
    pdf: { createPdf: jest.fn(async ({ fileName }) => `file:///cache/${fileName}.pdf`) },
    sharing: {
      shareText: jest.fn(async () => 'shared'),
      shareFiles: jest.fn(async () => 'shared'),
    },
    viewCapture: {
      captureView: jest.fn(async (viewRef, fileName) => `file:///cache/${fileName}.png`),
    },
    photoLibrary: {
      savePhoto: jest.fn(async () => 'saved'),
      openSettings: jest.fn(async () => {}),
    },
    dateTimePicker: { isInline: false, Picker: FakeDateTimePicker },
    appearance: { setColorScheme: jest.fn() },
    haptics: { triggerHaptic: jest.fn() },
    keepAwake: { activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn() },
    splashScreen: { hideSplashScreen: jest.fn() },
    clock: {
      getNow: () => now,
      advanceTime(durationMs) {
        now += durationMs;
      },
    },
  };
}
