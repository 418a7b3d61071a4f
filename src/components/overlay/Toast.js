import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lightTheme, ThemeContext } from '../../theme/ThemeContext';
import { GUTTER, lightColors, radii, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Fill } from '../Fill';
import { Icon } from '../Icon';
import { BOTTOM_BAR_HEIGHT, useBottomPadding } from '../layout/useBottomPadding';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { useToastOffset } from './ToastOffsetContext';

const TONE_ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  warning: 'alert',
  info: 'information',
};

/** The toast is light in both themes. Pressing its text dismisses it. */
export function Toast({ message, detail, tone, actionLabel, onActionPress, onDismiss }) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const offset = useToastOffset() ?? bottomPadding + BOTTOM_BAR_HEIGHT;
  return (
    <ThemeContext value={lightTheme}>
      <View style={[StyleSheet.absoluteFill, styles.layer, { paddingTop: insets.top }]}>
        <Snackbar
          visible
          duration={Infinity}
          onDismiss={onDismiss}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
          contentStyle={styles.content}
        >
          <Row gap={0} role="status">
            <Touchable
              accessibilityHint="Dismisses this message"
              onPress={onDismiss}
              style={styles.body}
            >
              <Icon name={TONE_ICONS[tone]} size={22} color={tone} />
              <Fill>
                <AppText weight="medium">{message}</AppText>
                {detail ? (
                  <AppText variant="caption" color="textMuted">
                    {detail}
                  </AppText>
                ) : null}
              </Fill>
            </Touchable>
            {actionLabel && (
              <Touchable onPress={onActionPress} style={styles.action}>
                <AppText weight="bold">{actionLabel}</AppText>
              </Touchable>
            )}
          </Row>
        </Snackbar>
        <View style={[styles.clearance, { height: offset }]} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // The clearance shrinks when the toast would otherwise leave the top of the screen.
  clearance: { flexShrink: 1, pointerEvents: 'none' },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: {
    marginHorizontal: GUTTER,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: lightColors.border,
  },
  content: { marginHorizontal: 0, marginVertical: 0 },
  body: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginLeft: -spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
  },
});
