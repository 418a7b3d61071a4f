import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useExclusiveHandler } from '../../components/useExclusiveHandler';
import { SHEET_SIZE_LIMIT } from '../../domain/csv/pastedSheetSchema';
import { MAX_CSV_BYTES } from '../../domain/limits';
import { useServices } from '../../services/ServicesContext';
import { reportError } from '../../store/toastSlice';

const FILE_ERRORS = {
  cancelled: null,
  tooLarge: `That file is over the ${SHEET_SIZE_LIMIT} limit. Split it and import each part.`,
  notUtf8:
    'That file isn’t UTF-8 text. In Excel, choose Save As, then “CSV UTF-8”. In Google Sheets or Numbers, export it as CSV.',
};

/** `chooseFile` passes the picked text to `previewText`. `fileError` is why that failed, or null. */
export function useSheetFile(previewText) {
  const dispatch = useDispatch();
  const { documentPicker } = useServices();
  const [fileError, setFileError] = useState(null);

  const chooseFile = useExclusiveHandler(async () => {
    setFileError(null);
    try {
      const { status, text, fileName } = await documentPicker.pickTextFile({
        maxBytes: MAX_CSV_BYTES,
      });
      setFileError(status === 'picked' ? await previewText(text, fileName) : FILE_ERRORS[status]);
    } catch (error) {
      dispatch(reportError(error, 'Couldn’t read that file. Try again, or choose another.'));
    }
  });

  return { chooseFile, fileError };
}
