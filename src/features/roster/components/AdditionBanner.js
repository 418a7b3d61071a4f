import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { countPlayers, isClosed, isPlayer } from '../../../domain/event';
import { ClosedEventBanner } from './ClosedEventBanner';

/** Says what, if anything, keeps the next participant added with `options` from competing. */
export function AdditionBanner({ event, options }) {
  const navigation = useNavigation();
  if (isClosed(event)) {
    return <ClosedEventBanner status={event.status} />;
  }
  if (options.roleIds.length === 0) {
    return <Banner message="Choose at least one role." />;
  }
  if (isPlayer(options) && countPlayers(event) === event.maxParticipants) {
    return (
      <Banner
        tone="info"
        icon="account-multiple-check-outline"
        message="Every player spot is taken. Other roles can still join."
        actionLabel="Edit limit"
        onActionPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
      />
    );
  }
  if (isPlayer(options) && event.entrantType === 'team' && options.teamId === null) {
    return (
      <Banner
        message="A player needs a team to compete in this event."
        actionLabel="New team"
        onActionPress={() => navigation.navigate('TeamEditor')}
      />
    );
  }
  return null;
}
