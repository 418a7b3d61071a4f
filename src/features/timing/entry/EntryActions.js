import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';

/** The buttons of an entry sheet. With nothing typed, they leave the cell as it is. */
export function EntryActions({ entry, isFilled }) {
  const isUnchanged = isFilled && !entry.hasInput;
  return (
    <Row gap={10}>
      {entry.hasInput && (
        <Button label="Save" variant="secondary" flex={1} onPress={entry.saveAndClose} />
      )}
      {!entry.hasInput && (
        <Button
          label={isFilled ? 'Done' : 'Skip'}
          variant="secondary"
          flex={1}
          onPress={isFilled ? entry.closeSheet : entry.skipCell}
        />
      )}
      <Button
        label={isUnchanged ? 'Next' : 'Save and next'}
        trailingIcon="arrow-right"
        flex={2.3}
        onPress={isUnchanged ? entry.skipCell : entry.saveAndAdvance}
      />
    </Row>
  );
}
