import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { selectHasLoadedLapTimes } from '../../timing/standingsSelectors';
import { selectEvent } from '../eventsSlice';
import { loadEventData } from '../loadEventData';

/** Loads the event's lap times, and renders `children` only while the event exists with them. */
export function EventDataBoundary({ eventId, children }) {
  const dispatch = useDispatch();
  const hasEvent = useSelector(state => selectEvent(state, eventId) !== undefined);
  const isLoaded = useSelector(state => selectHasLoadedLapTimes(state, eventId));
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isLoaded && !hasFailed) {
      dispatch(loadEventData(eventId)).catch(error => {
        console.error(error);
        setHasFailed(true);
      });
    }
  }, [dispatch, eventId, isLoaded, hasFailed]);

  if (isLoaded) {
    return hasEvent ? children : null;
  }
  return hasFailed ? (
    <ErrorState
      title="Couldn’t load the times"
      message="They are still saved on this phone."
      onRetry={() => setHasFailed(false)}
    />
  ) : (
    <LoadingState label="Loading times" />
  );
}
