import { Keyboard } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/form/FormField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { ListRow } from '../../../components/ListRow';
import { SHEET_SIZE_LIMIT } from '../../../domain/csv/pastedSheetSchema';
import { IMPORT_KINDS } from '../importKinds';
import { useSheetFile } from '../useSheetFile';
import { ExampleSheet } from './ExampleSheet';

export function SourceStep({ kind, form, progressLabel, previewText }) {
  const { placeholder, exampleRows, exampleNote } = IMPORT_KINDS[kind];
  const { chooseFile, fileError } = useSheetFile(previewText);
  const isBusy = progressLabel !== null;

  async function handleSubmit({ text }) {
    Keyboard.dismiss();
    const message = await previewText(text, null);
    if (message) {
      form.setError('text', { message });
    }
  }

  return (
    <>
      <ScreenScrollView>
        <Card isHighlighted>
          <ListRow
            icon="file-upload-outline"
            title="Choose a file"
            subtitle={`CSV, TSV or text, up to ${SHEET_SIZE_LIMIT}`}
            aria-label="Choose a file"
            hasChevron
            isDisabled={isBusy}
            onPress={chooseFile}
          />
        </Card>
        {fileError !== null && (
          <Banner tone="error" icon="file-alert-outline" message={fileError} />
        )}
        <FormField
          control={form.control}
          name="text"
          label="Or paste text"
          placeholder={placeholder}
          multiline
          rows={7}
          autoCorrect={false}
          spellCheck={false}
        />
        <ExampleSheet rows={exampleRows} note={exampleNote} />
      </ScreenScrollView>
      <ActionBar>
        <Button
          flex={1}
          label={progressLabel ?? 'Preview import'}
          isLoading={isBusy}
          onPress={form.handleSubmit(handleSubmit)}
        />
      </ActionBar>
    </>
  );
}
