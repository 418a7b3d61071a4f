import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { formatCount } from '../../../domain/text';
import { getLapCellContent } from '../grid/cellContent';
import { COLUMN_WIDTH } from '../grid/gridMetrics';
import { ValueCell } from '../grid/ValueCell';
import { selectFastestLapMs } from '../standingsSelectors';

const getItemLayout = (lapTimes, index) => ({
  index,
  length: COLUMN_WIDTH,
  offset: index * COLUMN_WIDTH,
});

export function EntrantLapList({ event, standing, onCellPress }) {
  const fastestLapMs = useSelector(state => selectFastestLapMs(state, event.id));

  function renderLap({ item: { round, lap } }) {
    return (
      <View style={styles.lap}>
        <ValueCell
          entrantId={standing.id}
          round={round}
          lap={lap}
          onPress={onCellPress}
          {...getLapCellContent(standing, { round, lap }, fastestLapMs)}
        />
        <AppText
          variant="caption"
          color="textMuted"
          isCentered
          numberOfLines={1}
          style={styles.caption}
        >
          {event.rounds > 1 ? `R${round} · L${lap}` : `Lap ${lap}`}
        </AppText>
      </View>
    );
  }

  return (
    <FieldFrame label={formatCount(standing.lapCount, 'lap')}>
      <FlatList
        horizontal
        data={standing.lapTimes}
        keyExtractor={({ round, lap }) => `${round}:${lap}`}
        renderItem={renderLap}
        getItemLayout={getItemLayout}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  lap: { width: COLUMN_WIDTH, gap: 2 },
  caption: { paddingRight: 6 },
});
