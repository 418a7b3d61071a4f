import { StyleSheet, View } from 'react-native';

/** The vertical stripe in an entrant's colour that precedes their name in a timing row. */
export function ColorBar({ color }) {
  return <View style={[styles.bar, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  bar: { width: 4, height: 30, borderRadius: 2 },
});
