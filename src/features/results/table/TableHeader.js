import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../components/CardSegment';
import { Fill } from '../../../components/Fill';
import { Row } from '../../../components/Row';
import { RESULT_COLUMNS } from '../../../domain/resultColumns';
import { ResultText } from '../components/ResultText';
import { POSITION_WIDTH, tableStyles } from './tableStyles';

function ColumnTitle(props) {
  return <ResultText variant="label" color="textMuted" numberOfLines={1} {...props} />;
}

export function TableHeader({ table }) {
  return (
    <CardSegment isFirst style={[tableStyles.segment, styles.header]}>
      <Row>
        <ColumnTitle style={styles.position}>Pos</ColumnTitle>
        <Fill>
          <ColumnTitle>Entrant</ColumnTitle>
        </Fill>
        {table.columns
          .filter(column => !column.isInline)
          .map(({ title, width }) => (
            <View key={title} style={[tableStyles.valueColumn, { minWidth: width }]}>
              <ColumnTitle>{title}</ColumnTitle>
            </View>
          ))}
        {table.hasPoints && (
          <View style={[tableStyles.valueColumn, { minWidth: table.pointsWidth }]}>
            <ColumnTitle>{RESULT_COLUMNS.points.shortTitle}</ColumnTitle>
          </View>
        )}
      </Row>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 34 },
  position: { minWidth: POSITION_WIDTH },
});
