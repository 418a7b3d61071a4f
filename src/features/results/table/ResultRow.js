import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../components/CardSegment';
import { Fill } from '../../../components/Fill';
import { Gradient } from '../../../components/Gradient';
import { PositionBadge } from '../../../components/PositionBadge';
import { Row } from '../../../components/Row';
import { RESULT_COLUMNS } from '../../../domain/resultColumns';
import { getAppliedPenaltyReason } from '../../../domain/standingLabels';
import { formatCount } from '../../../domain/text';
import { MEDAL_GRADIENTS, spacing } from '../../../theme/tokens';
import { EntrantDetails } from '../components/EntrantDetails';
import { ResultText } from '../components/ResultText';
import { formatTags, listMarks } from '../resultLabels';
import { POSITION_WIDTH, tableStyles } from './tableStyles';
import { ValueCell } from './ValueCell';

function formatPenaltyReason(row, rankingMethod) {
  const reason = getAppliedPenaltyReason(row, rankingMethod);
  return reason && `Penalty: ${reason}`;
}

function formatRowLabel(row, table) {
  const valueLabels = table.columns
    .filter(column => row[column.field] !== null)
    .flatMap(column => {
      const { text, detail, isFastestLap } = column.getCell(row, table);
      return [`${column.title} ${text}`, isFastestLap && 'fastest lap', detail];
    });
  return [
    `Position ${row.position}`,
    row.medal && `${row.medal} medal`,
    row.name,
    formatTags(row),
    ...listMarks(row, table.rankingMethod).map(mark => mark.label),
    formatPenaltyReason(row, table.rankingMethod),
    ...valueLabels,
    row.points !== null && formatCount(row.points, 'point'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const ResultRow = memo(function ResultRow({ row, table, isLast }) {
  const penaltyReason = formatPenaltyReason(row, table.rankingMethod);
  const renderCell = column => (
    <ValueCell key={column.title} column={column} row={row} table={table} />
  );
  return (
    <CardSegment
      accessible
      role="group"
      aria-label={formatRowLabel(row, table)}
      testID="result-row"
      isLast={isLast}
      style={[tableStyles.segment, styles.row]}
    >
      {row.medal && (
        <View style={styles.medalTint}>
          <Gradient from={MEDAL_GRADIENTS[row.medal][1]} fromOpacity={0.2} toOpacity={0} />
        </View>
      )}
      <Row>
        <PositionBadge position={row.position} medal={row.medal} size={POSITION_WIDTH} />
        <Fill>
          <ResultText testID="result-name" weight="semiBold" numberOfLines={3}>
            {row.name}
          </ResultText>
          <EntrantDetails standing={row} rankingMethod={table.rankingMethod} />
          {table.columns
            .filter(column => column.isInline && row[column.field] !== null)
            .map(renderCell)}
        </Fill>
        {table.columns.filter(column => !column.isInline).map(renderCell)}
        {table.hasPoints && (
          <View style={[tableStyles.valueColumn, { minWidth: table.pointsWidth }]}>
            <ResultText
              variant="subtitle"
              weight="bold"
              color={row.points > 0 ? 'accentText' : 'textMuted'}
              isTabular
            >
              {RESULT_COLUMNS.points.formatValue(row)}
            </ResultText>
          </View>
        )}
      </Row>
      {penaltyReason ? (
        <ResultText variant="caption" color="textMuted" style={styles.penaltyReason}>
          {penaltyReason}
        </ResultText>
      ) : null}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 50 },
  medalTint: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '65%' },
  penaltyReason: { marginLeft: POSITION_WIDTH + spacing.sm },
});
