import pick from 'lodash/pick';
import range from 'lodash/range';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { createStylesHook } from '../../../theme/ThemeContext';
import { selectFastestLapMs, selectStanding } from '../standingsSelectors';
import { getLapCellContent, getScoreCellContent } from './cellContent';
import { COLUMN_WIDTH, ROW_HEIGHT } from './gridMetrics';
import { ValueCell } from './ValueCell';

// Without `position`, so that an entrant who is only overtaken does not re-render.
const CELL_FIELD_NAMES = ['name', 'finishStatus', 'lapTimes', 'lapCount', 'bestLapMs', 'scores'];

/** The mounted cells of one entrant. Columns are the laps of `round`, or rounds when it is null. */
export const ValueRow = memo(function ValueRow({
  eventId,
  entrantId,
  round,
  rowIndex,
  firstColumn,
  lastColumn,
  suggestedColumn,
  onCellPress,
}) {
  const styles = useStyles();
  const standing = useSelector(
    state => pick(selectStanding(state, eventId, entrantId), CELL_FIELD_NAMES),
    shallowEqual,
  );
  const fastestLapMs = useSelector(state => selectFastestLapMs(state, eventId));

  return (
    <View
      style={[
        styles.row,
        { top: rowIndex * ROW_HEIGHT, paddingLeft: (firstColumn - 1) * COLUMN_WIDTH },
      ]}
    >
      {range(firstColumn, lastColumn + 1).map(column => {
        const cell = round === null ? { round: column, lap: null } : { round, lap: column };
        const content =
          round === null
            ? getScoreCellContent(standing, cell)
            : getLapCellContent(standing, cell, fastestLapMs);
        return (
          <ValueCell
            key={`${cell.round}:${cell.lap}`}
            entrantId={entrantId}
            {...cell}
            {...content}
            isSuggested={column === suggestedColumn}
            onPress={onCellPress}
          />
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
