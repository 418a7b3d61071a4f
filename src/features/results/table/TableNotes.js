import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { formatDuration } from '../../../domain/lapTime';
import { formatNameList } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';
import { ResultText } from '../components/ResultText';

function Note({ icon, color, children }) {
  return (
    <Row gap={6} style={styles.note}>
      <Icon name={icon} size={14} color={color} />
      <ResultText variant="caption" weight="medium" color={color} style={styles.text}>
        {children}
      </ResultText>
    </Row>
  );
}

/** Explains the purple time, and an order that may differ from the recorded values. */
export function TableNotes({ table }) {
  const fastestNames = formatNameList(table.fastestLapNames);
  return (
    <View>
      {table.fastestLapMs !== null && (
        <Note icon="lightning-bolt" color="fastestLap">
          Fastest lap {formatDuration(table.fastestLapMs)} · {fastestNames}
        </Note>
      )}
      {table.isManualOrder && (
        <Note icon="drag-horizontal-variant" color="textMuted">
          Order set by the organizer
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm, paddingHorizontal: spacing.md },
  text: { flexShrink: 1 },
});
