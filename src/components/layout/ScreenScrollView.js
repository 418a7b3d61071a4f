import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../../theme/tokens';

/** A screen's scrolling body, with the gutter and `gap` between its children. */
export function ScreenScrollView({ gap = spacing.lg, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap, paddingBottom: insets.bottom + GUTTER }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
