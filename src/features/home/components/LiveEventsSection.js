import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { formatCount } from '../../../domain/text';
import { selectLiveEvents } from '../../events/eventSelectors';
import { LiveEventCard } from './LiveEventCard';

// Each card loads its event's lap times. Events pins every live event without loading any.
const MAX_CARD_COUNT = 3;

export function LiveEventsSection() {
  const navigation = useNavigation();
  const liveEvents = useSelector(selectLiveEvents, shallowEqual);
  const remainingCount = liveEvents.length - MAX_CARD_COUNT;
  return (
    <>
      {liveEvents.slice(0, MAX_CARD_COUNT).map(event => (
        <LiveEventCard key={event.id} event={event} />
      ))}
      {remainingCount > 0 && (
        <Button
          label={formatCount(remainingCount, 'more live event')}
          trailingIcon="chevron-right"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Events')}
        />
      )}
    </>
  );
}
