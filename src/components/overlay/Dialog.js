import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';
import { createStylesHook } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';

/** Rendered by DialogProvider. Cancelling calls `onChoose` with null. */
export function Dialog({
  icon = 'help-circle-outline',
  tone,
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onChoose,
}) {
  const styles = useStyles();
  // A percentage would resolve against the outer of the two views that Paper renders on iOS.
  const maxHeight = useWindowDimensions().height * 0.85;
  return (
    <PaperDialog visible onDismiss={() => onChoose(null)} style={[styles.dialog, { maxHeight }]}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <IconTile icon={icon} tone={tone} size={48} />
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
        <View style={styles.actions}>
          {actions.map(({ label, value, variant }) => (
            <Button key={label} label={label} variant={variant} onPress={() => onChoose(value)} />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={() => onChoose(null)} />
        </View>
      </ScrollView>
    </PaperDialog>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, padding: 20 },
  title: { marginTop: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
