import { SearchField } from '../../../components/form/SearchField';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/limits';

/** A search field in which Enter submits one name after another. `nameEntry` is from useNameEntry. */
export function NameEntryField({ nameEntry, onSubmit, ...fieldProps }) {
  return (
    <SearchField
      value={nameEntry.text}
      onChange={nameEntry.handleTextChange}
      onKeyPress={nameEntry.handleKeyPress}
      onSubmitEditing={onSubmit}
      blurOnSubmit={false}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      enterKeyHint="enter"
      {...fieldProps}
    />
  );
}
