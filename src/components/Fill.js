import { StyleSheet, View } from 'react-native';

/** Takes the remaining space of a row or column. */
export function Fill({ style, ...viewProps }) {
  return <View style={[styles.fill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
