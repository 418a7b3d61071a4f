import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Row';

export function TabHeader({ title, leading, children }) {
  return (
    <Row gap={10} style={styles.header}>
      {leading}
      <AppText role="heading" variant="headline" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
