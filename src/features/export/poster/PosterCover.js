import moment from 'moment';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EventCover } from '../../../components/EventCover';
import { formatEventFormat } from '../../../domain/eventLabels';
import { spacing } from '../../../theme/tokens';
import { selectCategory } from '../../catalog/catalogSlice';
import { ResultText } from '../../results/components/ResultText';
import { formatEntrantCount, getResultsTitle } from '../../results/resultLabels';

export function PosterCover({ event, entrantCount }) {
  const category = useSelector(state => selectCategory(state, event.categoryId));
  return (
    <EventCover category={category} iconSize={128} style={styles.cover}>
      <ResultText variant="label" color="onCover">
        {getResultsTitle(event)} · {moment(event.startsAt).format('D MMM YYYY')}
      </ResultText>
      <ResultText variant="headline" color="onCover">
        {event.name}
      </ResultText>
      <ResultText variant="caption" weight="medium" color="onCover">
        {category.name} · {formatEventFormat(event)} · {formatEntrantCount(event, entrantCount)}
      </ResultText>
    </EventCover>
  );
}

const styles = StyleSheet.create({
  cover: { gap: 2, padding: spacing.lg },
});
