import { reportError } from '../../../store/toastSlice';
import { loadEventData } from '../../events/loadEventData';
import { getExportFileName } from '../getExportFileName';
import { shareFiles } from '../shareFiles';
import { getReportData } from './getReportData';
import { renderReport } from './renderReport';

/** Builds the event's PDF report and opens the share sheet with it. Never rejects. */
export function exportPdf(eventId) {
  return async (dispatch, getState, { services }) => {
    try {
      const { event } = await dispatch(loadEventData(eventId));
      const uri = await services.pdf.createPdf({
        html: renderReport(getReportData(getState(), eventId, services.clock.getNow())),
        fileName: getExportFileName(event, 'results'),
      });
      await dispatch(
        shareFiles({ uris: [uri], mimeType: 'application/pdf', successMessage: 'PDF exported' }),
      );
    } catch (error) {
      dispatch(
        reportError(error, 'Couldn’t create the PDF. Try again, or export the results as CSV.'),
      );
    }
  };
}
