import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';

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
