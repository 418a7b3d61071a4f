import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = spacing.sm, isWrapping, style, ...viewProps }) {
  return (
    <View style={[styles.row, isWrapping && styles.wrapping, { gap }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
