import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { GUTTER } from '../../../theme/tokens';
import { EntrantSearch } from './EntrantSearch';

/** A toolbar whose search button replaces `children` with the search field. `trailing` stays. */
export function SearchToolbar({ query, onQueryChange, isSearchable = true, trailing, children }) {
  const [isSearching, setIsSearching] = useState(false);
  return (
    <Row gap={6} style={styles.toolbar}>
      {isSearching ? (
        <EntrantSearch
          query={query}
          onQueryChange={onQueryChange}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        children
      )}
      {isSearchable && !isSearching && (
        <IconButton
          variant="round"
          icon="magnify"
          label="Search"
          onPress={() => setIsSearching(true)}
        />
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 56, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
