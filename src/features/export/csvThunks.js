import { formatLapTimesCsv, formatResultsCsv } from '../../domain/csv/formatEventCsv';
import { reportError, toastShown } from '../../store/toastSlice';
import { waitForPaint } from '../../utils/waitForPaint';
import { loadEventData } from '../events/loadEventData';
import { getExportFileName } from './getExportFileName';
import { shareFiles } from './shareFiles';

/** Returns a thunk creator that takes `eventId`. The thunk resolves like shareFiles. */
function createCsvExportThunk({ formatEventCsv, fileSuffix, successMessage }) {
  return eventId =>
    async (dispatch, getState, { services }) => {
      try {
        dispatch(toastShown({ tone: 'info', message: 'Preparing the CSV file…' }));
        await waitForPaint();
        const eventData = await dispatch(loadEventData(eventId));
        const fileName = `${getExportFileName(eventData.event, fileSuffix)}.csv`;
        const uri = await services.files.writeCacheFile(fileName, formatEventCsv(eventData));
        return await dispatch(shareFiles({ uris: [uri], mimeType: 'text/csv', successMessage }));
      } catch (error) {
        dispatch(reportError(error, 'Couldn’t create the CSV file. Try again.'));
        return 'failed';
      }
    };
}

export const exportResultsCsv = createCsvExportThunk({
  formatEventCsv: formatResultsCsv,
  fileSuffix: 'results',
  successMessage: 'Results exported',
});

export const exportLapTimesCsv = createCsvExportThunk({
  formatEventCsv: formatLapTimesCsv,
  fileSuffix: 'lap-times',
  successMessage: 'Lap times exported',
});
