import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

/** One row of a virtualized list, drawn so that consecutive rows look like a single card. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
