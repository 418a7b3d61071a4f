import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectResultRows } from '../timing/standingsSelectors';

const NO_ROWS = [];

/** Selects the result rows. An unfocused screen keeps its last rows, so a saved lap skips it. */
export function useResultRows(eventId) {
  const isFocused = useIsFocused();
  return useSelector(
    state => (isFocused ? selectResultRows(state, eventId) : NO_ROWS),
    (previousRows, nextRows) => !isFocused || previousRows === nextRows,
  );
}
