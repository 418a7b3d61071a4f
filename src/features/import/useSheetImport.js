import memoize from 'lodash/memoize';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reportError } from '../../store/toastSlice';
import { waitForPaint } from '../../utils/waitForPaint';
import { createParticipantIdGenerator } from '../participants/createParticipantId';
import { selectLatestParticipantId } from '../participants/participantsSlice';
import { IMPORT_KINDS } from './importKinds';
import { importSheet, previewImport } from './importThunks';

/**
 * Holds the steps of one import. `preview` is null or `{ request, plan, refusal }`, and
 * `progressLabel` is null unless a step is running.
 */
export function useSheetImport(event, kind) {
  const dispatch = useDispatch();
  const latestParticipantId = useSelector(selectLatestParticipantId);
  const [preview, setPreview] = useState(null);
  const [progressLabel, setProgressLabel] = useState(null);
  const { parseSheet, formatItemCount } = IMPORT_KINDS[kind];

  async function runWithProgress(label, runStep) {
    setProgressLabel(label);
    await waitForPaint();
    try {
      return await runStep();
    } finally {
      setProgressLabel(null);
    }
  }

  async function loadPreview(request) {
    const label = `Checking ${formatItemCount(request.sheet.rows.length)}…`;
    try {
      const result = await runWithProgress(label, () => dispatch(previewImport(request)));
      setPreview({ request, ...result });
    } catch (error) {
      dispatch(reportError(error, 'Couldn’t check the sheet. Try again.'));
    }
  }

  /** Resolves null once `text` is previewed, or the reason why none of it can be read. */
  async function previewText(text, fileName) {
    const sheet = await runWithProgress('Reading the sheet…', () => parseSheet(text));
    if (sheet.isRejected) {
      return sheet.errors[0].message;
    }
    await loadPreview({
      eventId: event.id,
      kind,
      sheet,
      fileName,
      round: event.currentRound,
      // A record keeps its id, and so its colour, from the preview to the commit.
      getNewId: memoize(createParticipantIdGenerator(latestParticipantId)),
    });
    return null;
  }

  return {
    preview,
    progressLabel,
    previewText,
    changeRound: round => loadPreview({ ...preview.request, round }),
    closePreview: () => setPreview(null),
    commitImport: () => runWithProgress('Importing…', () => dispatch(importSheet(preview.request))),
  };
}
