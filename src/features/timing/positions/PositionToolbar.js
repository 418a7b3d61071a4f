import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { toastShown } from '../../../store/toastSlice';
import { GUTTER } from '../../../theme/tokens';
import { EntrantSearch } from '../components/EntrantSearch';
import { useIsLargeField } from '../useIsLargeField';
import { OrderSummary } from './OrderSummary';
import { formatRankingMethod } from './positionLabels';
import { autoOrderEntrants } from './positionThunks';

export function PositionToolbar({ event, isManual, query, onQueryChange }) {
  const dispatch = useDispatch();
  const isLargeField = useIsLargeField(event.id);
  const [isSearching, setIsSearching] = useState(false);

  function handleAutoOrderPress() {
    const message = `Already ordered by ${formatRankingMethod(event.rankingMethod)}`;
    return dispatch(isManual ? autoOrderEntrants({ eventId: event.id }) : toastShown({ message }));
  }

  return (
    <Row gap={6} style={styles.toolbar}>
      {isSearching ? (
        <EntrantSearch
          query={query}
          onQueryChange={onQueryChange}
          onClose={() => setIsSearching(false)}
        />
      ) : (
        <>
          <OrderSummary event={event} isManual={isManual} />
          <Button
            label="Auto-order"
            icon="sort-clock-ascending-outline"
            variant="secondary"
            isCompact
            onPress={handleAutoOrderPress}
          />
          {isLargeField && (
            <IconButton
              variant="round"
              icon="magnify"
              label="Search"
              onPress={() => setIsSearching(true)}
            />
          )}
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 56, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
