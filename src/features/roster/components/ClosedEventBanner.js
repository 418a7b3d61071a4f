import { Banner } from '../../../components/Banner';

const MESSAGES = {
  finished: 'Results are locked. Reopen the event to change who competes.',
  cancelled: 'This event is cancelled. Duplicate it to change who competes.',
};

/** Says why the entrants of a closed event cannot change. It renders nothing for an open event. */
export function ClosedEventBanner({ status }) {
  const message = MESSAGES[status];
  return message ? <Banner tone="info" icon="lock-outline" message={message} /> : null;
}
