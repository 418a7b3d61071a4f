import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { usesLaps } from '../../../domain/event';
import { SearchToolbar } from '../components/SearchToolbar';
import { FinishingOrderSheet } from '../entry/FinishingOrderSheet';
import { RoundChips } from './RoundChips';

export const GridToolbar = memo(function GridToolbar({
  event,
  round,
  query,
  onRoundChange,
  onQueryChange,
}) {
  const navigation = useNavigation();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);

  const addButton = (
    <IconButton
      variant="round"
      icon="account-plus-outline"
      label="Add people"
      onPress={() => navigation.navigate('AddParticipants', { eventId: event.id })}
    />
  );
  return (
    <SearchToolbar query={query} onQueryChange={onQueryChange} trailing={addButton}>
      {usesLaps(event) ? (
        <>
          <RoundChips roundCount={event.rounds} value={round} onChange={onRoundChange} />
          <IconButton
            variant="round"
            icon="tray-arrow-down"
            label="Import lap times"
            onPress={() => navigation.navigate('Import', { eventId: event.id, kind: 'lapTimes' })}
          />
        </>
      ) : (
        <Button
          label="Tap in finishing order"
          icon="gesture-tap"
          variant="secondary"
          isCompact
          flex={1}
          onPress={() => setIsOrderSheetOpen(true)}
        />
      )}
      {isOrderSheetOpen && (
        <FinishingOrderSheet event={event} onClose={() => setIsOrderSheetOpen(false)} />
      )}
    </SearchToolbar>
  );
});
