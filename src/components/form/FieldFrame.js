import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, error, hint, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" weight="medium" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
