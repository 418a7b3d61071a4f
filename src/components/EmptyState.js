import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconIllustration } from './IconIllustration';
import { TrackIllustration } from './TrackIllustration';

/** An illustration, a title, one sentence, and the next actions as `children`. */
export function EmptyStateContent({ icon, tone, title, message, children }) {
  return (
    <View style={styles.content}>
      {icon ? <IconIllustration icon={icon} tone={tone} /> : <TrackIllustration />}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** EmptyStateContent centred in the remaining space, scrolling where that is too small. */
export function EmptyState(props) {
  return (
    <ScrollView contentContainerStyle={styles.centered} keyboardShouldPersistTaps="handled">
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  title: { alignSelf: 'stretch', marginTop: spacing.md, fontSize: 22 },
  message: { width: '100%', maxWidth: 310 },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
