import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { findLapTime } from '../../../domain/lapEdits';
import { formatLapTime } from '../../../domain/lapTime';
import {
  changeTimeInput,
  EMPTY_TIME_INPUT,
  formatTimeInput,
  getPaddingLength,
  parseTimeInput,
} from '../../../domain/lapTimeInput';
import { getOutlierKind, getReferenceMedianMs } from '../../../domain/outliers';
import { EntrantHeading } from '../components/EntrantHeading';
import { selectEntrants } from '../entrantsSlice';
import { saveLapTime } from '../lapThunks';
import { selectFastestLapMs } from '../standingsSelectors';
import { DirectionChip } from './DirectionChip';
import { EntryActions } from './EntryActions';
import { EntryField } from './EntryField';
import { Keypad } from './Keypad';
import { LapCorrections } from './LapCorrections';
import { LapFeedback } from './LapFeedback';
import { useCellEntry } from './useCellEntry';

const selectReferenceMedianMs = createSelector(
  [selectEntrants, (state, eventId, cell) => cell],
  getReferenceMedianMs,
);

export function TimeEntryForm({ event, ...entryOptions }) {
  const eventId = event.id;
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const [usesSystemKeyboard, setUsesSystemKeyboard] = useState(false);
  const handleKeyboardPress = useCallback(() => setUsesSystemKeyboard(true), []);

  const entry = useCellEntry({
    ...entryOptions,
    eventId,
    inputRef,
    emptyInput: EMPTY_TIME_INPUT,
    changeInput: changeTimeInput,
    parseInput: parseTimeInput,
    saveValue: (cell, ms) => dispatch(saveLapTime({ eventId, ...cell, ms })),
  });
  const { standing } = entry;

  const typedMs = parseTimeInput(entry.input).value;
  const fastestLapMs = useSelector(state => selectFastestLapMs(state, eventId));
  const typedOutlierKind = useSelector(state =>
    typedMs === undefined
      ? null
      : getOutlierKind(typedMs, selectReferenceMedianMs(state, eventId, entry.cell)),
  );

  const savedLapTime = findLapTime(standing.lapTimes, entry.cell);
  const showsSavedTime = entry.isFilled && !entry.hasInput;
  return (
    <>
      <EntrantHeading
        entrant={standing}
        isTeam={event.entrantType === 'team'}
        subtitle={`Round ${entry.cell.round} · Lap ${entry.cell.lap} of ${event.laps}`}
      >
        <DirectionChip onChange={entry.focusInput} />
      </EntrantHeading>
      <EntryField
        label="Lap time"
        entry={entry}
        inputRef={inputRef}
        displayText={showsSavedTime ? formatLapTime(savedLapTime.ms) : formatTimeInput(entry.input)}
        paddingLength={showsSavedTime ? 0 : getPaddingLength(entry.input)}
        usesSystemKeyboard={usesSystemKeyboard}
      >
        <LapFeedback
          standing={standing}
          cell={entry.cell}
          hasInput={entry.hasInput}
          ms={typedMs}
          outlierKind={typedOutlierKind}
          fastestLapMs={fastestLapMs}
        />
      </EntryField>
      {usesSystemKeyboard ? (
        <Button
          label="Back to the keypad"
          icon="dialpad"
          variant="text"
          isCompact
          onPress={() => setUsesSystemKeyboard(false)}
        />
      ) : (
        <>
          {savedLapTime && (
            <LapCorrections
              eventId={eventId}
              cell={entry.cell}
              isInvalid={savedLapTime.isInvalid}
              onCorrect={entry.focusInput}
            />
          )}
          <Keypad
            extraKeyLabel="Use the keyboard"
            extraKeyIcon="keyboard-outline"
            onExtraKeyPress={handleKeyboardPress}
            onEdit={entry.editText}
            onFocus={entry.focusInput}
          />
        </>
      )}
      <EntryActions entry={entry} />
    </>
  );
}
