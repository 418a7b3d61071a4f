import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

/** The height of the tab bar or an action bar above its bottom padding. */
export const BOTTOM_BAR_HEIGHT = 66;

/** Returns the padding that keeps a bar or sheet clear of the home indicator. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardOpen() ? 0 : insets.bottom;
  return Math.max(bottomInset + spacing.xs, spacing.md);
}
