import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeContext';
import { GUTTER, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { useIsSheetOpen } from '../overlay/OpenSheetContext';
import { Row } from '../Row';
import { useBottomPadding } from './useBottomPadding';

// Every screen and sheet has its main button at the bottom, so the bar is guarded each time it is
// uncovered. Otherwise a double tap on "Save event" would also press "Start event" beneath it.
function UncoveredGuard() {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  return isFocused && !isSheetOpen && <DoubleTapGuard />;
}

/** The bottom bar of a screen's main buttons. `hint` says why one of them is disabled. */
export function ActionBar({ hint, children }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {hint ? (
        <AppText variant="caption" color="textMuted" isCentered>
          {hint}
        </AppText>
      ) : null}
      <Row gap={10}>{children}</Row>
      <UncoveredGuard />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
