import { array, boolean, number, object, string } from 'yup';
import { MAX_ENTRANTS, MAX_POINTS } from './limits';

export const DEFAULT_SETTINGS = {
  tipsEnabled: true,
  timeFormat: '24h',
  theme: 'system',
  pointsScheme: [25, 18, 15, 12, 10, 8, 6, 4, 2, 1],
  // Where "Save and next" advances: to the next 'entrant' or the next 'lap'.
  entryDirection: 'entrant',
  lastBackupAt: null,
};

export const settingsSchema = object({
  tipsEnabled: boolean().required(),
  timeFormat: string().oneOf(['12h', '24h']).required(),
  theme: string().oneOf(['system', 'light', 'dark']).required(),
  pointsScheme: array(number().integer().min(0).max(MAX_POINTS).required())
    .max(MAX_ENTRANTS)
    .required(),
  entryDirection: string().oneOf(['entrant', 'lap']).required(),
  lastBackupAt: string().datetime().nullable().defined(),
}).strict();
