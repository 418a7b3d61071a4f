import { Children } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows with separators, under an optional label. `isInset` suits a sheet's surface. */
export function ListGroup({ label, isInset, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label && (
        <AppText role="heading" variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      <Card style={isInset && styles.inset}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.separator}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: spacing.sm },
  inset: { backgroundColor: colors.background, boxShadow: 'none' },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
