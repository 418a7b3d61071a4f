import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';

/** Returns the padding that keeps a bar or sheet clear of the home indicator. */
export function useBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
}
