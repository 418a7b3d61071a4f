import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { usesLaps } from '../../../domain/event';
import { GUTTER } from '../../../theme/tokens';
import { EntrantSearch } from '../components/EntrantSearch';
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
  const [isSearching, setIsSearching] = useState(false);
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);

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
          {usesLaps(event) ? (
            <>
              <RoundChips roundCount={event.rounds} value={round} onChange={onRoundChange} />
              <IconButton
                variant="round"
                icon="tray-arrow-down"
                label="Import lap times"
                onPress={() =>
                  navigation.navigate('Import', { eventId: event.id, kind: 'lapTimes' })
                }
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
          <IconButton
            variant="round"
            icon="magnify"
            label="Search"
            onPress={() => setIsSearching(true)}
          />
        </>
      )}
      <IconButton
        variant="round"
        icon="account-plus-outline"
        label="Add people"
        onPress={() => navigation.navigate('AddParticipants', { eventId: event.id })}
      />
      {isOrderSheetOpen && (
        <FinishingOrderSheet event={event} onClose={() => setIsOrderSheetOpen(false)} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  toolbar: { minHeight: 56, paddingHorizontal: GUTTER, paddingBottom: 10 },
});
