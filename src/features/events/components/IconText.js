import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';

/** One line of text after a small icon of the same colour. */
export function IconText({ icon, text, color, variant }) {
  return (
    <Row gap={6} style={styles.shrinking}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant={variant} color={color} numberOfLines={1} style={styles.shrinking}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
