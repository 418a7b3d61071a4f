import { EmptyState } from '../../../components/EmptyState';
import { usesLaps } from '../../../domain/event';

function getEmptyStateProps(event) {
  if (event.status === 'cancelled') {
    return {
      icon: 'cancel',
      tone: 'error',
      title: 'No results',
      message: 'This event was cancelled before anything was recorded.',
    };
  }
  if (event.status === 'live') {
    const valueName = usesLaps(event) ? 'lap time' : 'score';
    return {
      icon: 'timer-sand',
      title: 'No results yet',
      message: `Provisional results appear here when you record the first ${valueName}.`,
    };
  }
  return {
    icon: 'podium',
    title: 'No results yet',
    message: 'Start the event. The standings appear here, and the podium when you finish.',
  };
}

export function NoResultsState({ event }) {
  return <EmptyState {...getEmptyStateProps(event)} />;
}
