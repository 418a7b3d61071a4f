import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { selectLiveEvents } from '../../events/eventSelectors';

/** Home's main action, unless a live event's Resume is. */
export function NewEventButton() {
  const navigation = useNavigation();
  const hasLiveEvents = useSelector(state => selectLiveEvents(state).length > 0);
  return (
    <Button
      label="New event"
      icon="plus"
      variant={hasLiveEvents ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('EventEditor')}
    />
  );
}
