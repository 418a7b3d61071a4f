import { StyleSheet, View } from 'react-native';
import { typography } from '../../../theme/tokens';
import { ResultText } from '../components/ResultText';
import { tableStyles } from './tableStyles';

/** One value of a row, in its own column or, for an inline column, as a line under the name. */
export function ValueCell({ column, row, table }) {
  const cell = column.getCell(row, table);
  const baseColor = column.isSecondary ? 'textMuted' : 'text';
  const color = cell.isFastestLap ? 'fastestLap' : baseColor;
  const weight = cell.isFastestLap ? 'bold' : 'medium';
  if (column.isInline) {
    return (
      <ResultText variant="caption" weight={weight} color={color} isTabular>
        {column.formatInline(row, cell)}
      </ResultText>
    );
  }
  return (
    <View style={[tableStyles.valueColumn, { minWidth: column.width }]}>
      <ResultText
        weight={weight}
        color={color}
        isTabular
        style={column.isLarge ? styles.largeValue : styles.value}
      >
        {cell.text}
      </ResultText>
      {cell.detail ? (
        <ResultText variant="caption" color="textMuted" isTabular>
          {cell.detail}
        </ResultText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontSize: 13 },
  largeValue: { fontSize: typography.subtitle.fontSize },
});
