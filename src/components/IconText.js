import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

/** Text after a small icon of the same colour. */
export function IconText({ icon, text, color, variant, numberOfLines = 1 }) {
  return (
    <Row gap={6} style={styles.shrinking}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.shrinking}
      >
        {text}
      </AppText>
    </Row>
  );
}

/** Lays IconText items out in a row that wraps. */
export function IconTextList({ style, children }) {
  return <View style={[styles.list, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
});
