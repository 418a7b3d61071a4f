import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';

/** A row whose `children`, below the title and its muted `titleNote`, are never truncated. */
export function PreviewRow({ leading, title, titleNote, children }) {
  return (
    <Row accessible gap={spacing.md} style={styles.row}>
      {leading}
      <Fill style={styles.text}>
        <AppText variant="subtitle">
          {title}
          {titleNote ? (
            <AppText variant="caption" color="textMuted">{`  ${titleNote}`}</AppText>
          ) : null}
        </AppText>
        {children}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: 14, paddingVertical: 10 },
  text: { gap: spacing.xs },
});
