import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { usesLaps } from '../../../domain/event';
import { createReplay } from '../../../domain/replay';
import { selectEntrants } from '../../timing/entrantsSlice';
import { ReplayPlayer } from './ReplayPlayer';

export function ReplayView({ event, onShowResults }) {
  const entrants = useSelector(state => selectEntrants(state, event.id));
  const replay = useMemo(
    () => createReplay(entrants, event.rankingMethod),
    [entrants, event.rankingMethod],
  );
  if (replay) {
    return <ReplayPlayer event={event} replay={replay} />;
  }
  const reason = usesLaps(event) ? 'none were recorded' : 'this event is ranked by score';
  return (
    <EmptyState
      icon="replay"
      title="No replay"
      message={`A replay needs lap times, and ${reason}.`}
    >
      <Button label="Show results" onPress={onShowResults} />
    </EmptyState>
  );
}
