import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { Animated, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { createStylesHook } from '../../theme/ThemeContext';
import { GUTTER, radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useBottomPadding } from '../layout/useBottomPadding';
import { useDialogs } from './DialogProvider';
import { useSheetRegistration } from './OpenSheetContext';
import { useToastClearance } from './ToastOffsetContext';
import { useBackButton } from './useBackButton';
import { useSheetMotion } from './useSheetMotion';

// The space above the tallest sheet, in which a toast fits.
const MIN_TOP_GAP = 66;

const UnsavedInputContext = createContext(null);

function SheetPanel({ title, subtitle, accessibilityLabel = title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { confirmDiscard } = useDialogs();
  const [panelHeight, setPanelHeight] = useState(null);
  useToastClearance(panelHeight);
  useSheetRegistration();

  const hasUnsavedInputRef = useRef(false);
  const confirmDismiss = useCallback(
    () => !hasUnsavedInputRef.current || confirmDiscard(),
    [confirmDiscard],
  );
  const { translateY, backdropOpacity, panHandlers, dismissSheet } = useSheetMotion(
    confirmDismiss,
    useLatestCallback(onClose),
  );

  useBackButton(dismissSheet);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={accessibilityLabel}
      onAccessibilityEscape={dismissSheet}
      style={[styles.layer, { paddingTop: insets.top + MIN_TOP_GAP }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: backdropOpacity }]}>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={dismissSheet}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom, transform: [{ translateY }] }]}
      >
        <View style={styles.header} {...panHandlers}>
          <View style={styles.handle} />
          {title && (
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
          )}
          {subtitle ? <AppText color="textMuted">{subtitle}</AppText> : null}
        </View>
        <UnsavedInputContext value={hasUnsavedInputRef}>{children}</UnsavedInputContext>
      </Animated.View>
    </View>
  );
}

/**
 * A bottom sheet, open while it is mounted. Paper's Portal renders its children one commit late,
 * which moves a text input's caret, so keep form state in a child component, not in the caller.
 */
export function Sheet(props) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

/** The part of a sheet that scrolls once the sheet reaches its maximum height. */
export function SheetScrollView({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

/** Makes the enclosing sheet ask before it is dismissed while `hasUnsavedInput` is true. */
export function useSheetDismissGuard(hasUnsavedInput) {
  const hasUnsavedInputRef = useContext(UnsavedInputContext);
  useEffect(() => {
    hasUnsavedInputRef.current = hasUnsavedInput;
    return () => {
      hasUnsavedInputRef.current = false;
    };
  }, [hasUnsavedInput, hasUnsavedInputRef]);
}

const useStyles = createStylesHook(({ colors }) => ({
  layer: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.xs, paddingTop: 10 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  title: { marginTop: spacing.sm, fontSize: 22 },
  scrollView: { flexGrow: 0 },
  scrollContent: { gap: spacing.lg },
}));
