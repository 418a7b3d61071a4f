import { View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

/** `style` positions the card and `contentStyle` lays out its children, which it clips. */
export function Card({
  children,
  onPress,
  accessibilityLabel,
  isPadded,
  isHighlighted,
  style,
  contentStyle,
}) {
  const styles = useStyles();
  const contentStyles = [styles.content, isPadded && styles.padded, contentStyle];
  return (
    <PaperCard mode="contained" style={[styles.card, isHighlighted && styles.highlighted, style]}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={contentStyles}>
          {children}
        </Touchable>
      ) : (
        <View style={contentStyles}>{children}</View>
      )}
    </PaperCard>
  );
}

const useStyles = createStylesHook(({ colors, shadow }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  highlighted: { borderColor: colors.accentBorder },
  content: { borderRadius: radii.card - 1, overflow: 'hidden' },
  padded: { padding: spacing.lg },
}));
