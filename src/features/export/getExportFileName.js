import { toFileName } from '../../utils/toFileName';

/** Returns "Friday-Kart-Cup-results", with "provisional" before `suffix` until `event` is finished. */
export function getExportFileName({ name, status }, suffix) {
  return toFileName(name, status === 'finished' ? suffix : `provisional-${suffix}`);
}
