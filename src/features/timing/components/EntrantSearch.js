import { StyleSheet } from 'react-native';
import { SearchField } from '../../../components/form/SearchField';
import { IconButton } from '../../../components/IconButton';

/** A focused search field and its close button, for a toolbar row. Closing clears the query. */
export function EntrantSearch({ query, onQueryChange, onClose }) {
  function handleClosePress() {
    onQueryChange('');
    onClose();
  }

  return (
    <>
      <SearchField
        label="Search entrants"
        value={query}
        onChange={onQueryChange}
        autoFocus
        style={styles.field}
      />
      <IconButton variant="round" icon="close" label="Close search" onPress={handleClosePress} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
