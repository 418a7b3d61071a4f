import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { pastedSheetSchema } from '../../../domain/csv/pastedSheetSchema';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useSheetImport } from '../useSheetImport';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';

export function ImportSteps({ event, kind, onImported }) {
  const { preview, progressLabel, previewText, changeRound, closePreview, commitImport } =
    useSheetImport(event, kind);
  // The form is held here so that pasted text survives a return from the preview.
  const form = useForm({ resolver: yupResolver(pastedSheetSchema), defaultValues: { text: '' } });
  const releaseGuard = useLeaveGuard(form.formState.isDirty || preview !== null);

  async function handleImportPress() {
    const { isSuccess } = await commitImport();
    if (isSuccess) {
      releaseGuard();
      onImported();
    }
  }

  return preview ? (
    <PreviewStep
      event={event}
      preview={preview}
      progressLabel={progressLabel}
      onRoundChange={changeRound}
      onChangeSource={closePreview}
      onImportPress={handleImportPress}
    />
  ) : (
    <SourceStep kind={kind} form={form} progressLabel={progressLabel} previewText={previewText} />
  );
}
