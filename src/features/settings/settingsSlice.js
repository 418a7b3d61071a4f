import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings';
import { createWriteThunk } from '../../store/createWriteThunk';
import { toastShown } from '../../store/toastSlice';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsReplaced: (state, { payload: settings }) => ({ ...DEFAULT_SETTINGS, ...settings }),
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsReplaced } = settingsSlice.actions;

export const selectSettings = state => state.settings;
export const selectTimeFormat = state => state.settings.timeFormat;

/** Stores `fields` over the current settings, then shows `message` if there is one. */
export const saveSettings = createWriteThunk(
  async ({ fields, message }, { dispatch, getState, services }) => {
    const settings = settingsSchema.validateSync({ ...selectSettings(getState()), ...fields });
    await services.settingsStorage.writeSettings(settings);
    dispatch(settingsReplaced(settings));
    if (message) {
      dispatch(toastShown({ message }));
    }
  },
);
