import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectRoundProgressText } from './gridSelectors';

/** The lap colours' legend and the round's progress. */
export function GridFooter({ eventId, round }) {
  const progressText = useSelector(state => selectRoundProgressText(state, eventId, round));
  return (
    <Row isWrapping style={styles.footer}>
      <Chip label="Fastest lap" tone="fastestLap" icon="lightning-bolt" />
      <Chip label="Personal best" tone="success" />
      <AppText variant="caption" color="textMuted" style={styles.progress}>
        {progressText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  progress: { marginLeft: 'auto' },
});
