import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Key } from './Key';

function getSecondaryAction(entry) {
  if (entry.hasInput) {
    return { label: 'Save', onPress: entry.saveAndClose };
  }
  return entry.isFilled
    ? { label: 'Done', onPress: entry.closeSheet }
    : { label: 'Skip', onPress: entry.skipCell };
}

/** The bottom keys of an entry sheet. With nothing typed, they leave the cell as it is. */
export function EntryActions({ entry }) {
  return (
    <View onFocus={entry.focusInput} style={styles.row}>
      <Key {...getSecondaryAction(entry)} textVariant="subtitle" />
      <Key
        label={entry.isFilled && !entry.hasInput ? 'Next' : 'Save and next'}
        trailingIcon="arrow-right"
        textVariant="subtitle"
        isPrimary
        flex={2.07}
        onPress={entry.saveAndAdvance}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 54, flexDirection: 'row', gap: spacing.sm },
});
