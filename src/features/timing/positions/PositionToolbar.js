import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { toastShown } from '../../../store/toastSlice';
import { SearchToolbar } from '../components/SearchToolbar';
import { useIsLargeField } from '../useIsLargeField';
import { OrderSummary } from './OrderSummary';
import { formatRankingMethod } from './positionLabels';
import { autoOrderEntrants } from './positionThunks';

export function PositionToolbar({ event, isManual, query, onQueryChange }) {
  const dispatch = useDispatch();
  const isLargeField = useIsLargeField(event.id);

  function handleAutoOrderPress() {
    const message = `Already ordered by ${formatRankingMethod(event.rankingMethod)}`;
    return dispatch(isManual ? autoOrderEntrants({ eventId: event.id }) : toastShown({ message }));
  }

  return (
    <SearchToolbar query={query} onQueryChange={onQueryChange} isSearchable={isLargeField}>
      <OrderSummary event={event} isManual={isManual} />
      <Button
        label="Auto-order"
        icon="sort-clock-ascending-outline"
        variant="secondary"
        isCompact
        onPress={handleAutoOrderPress}
      />
    </SearchToolbar>
  );
}
