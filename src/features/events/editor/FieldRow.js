import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';

/** Lays fields out in equal columns or, with `isStacked`, at full width. */
export function FieldRow({ isStacked, children }) {
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isStacked && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: 10 },
  column: { flex: 1 },
});
