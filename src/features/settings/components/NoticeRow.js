import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/Fill';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';

/** A static row whose text, unlike a ListRow's subtitle, is never truncated. */
export function NoticeRow({ icon, tone, title, text }) {
  return (
    <Row gap={spacing.md} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Fill>
        <AppText variant="subtitle">{title}</AppText>
        <AppText color="textMuted">{text}</AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: 14, paddingVertical: spacing.md },
});
