import { createSelector } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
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
import { useStanding } from '../useStanding';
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

function selectOutlierKind(state, eventId, cell, ms) {
  return ms === undefined
    ? null
    : getOutlierKind(ms, selectReferenceMedianMs(state, eventId, cell));
}

export function TimeEntryForm({ event, ...entryOptions }) {
  const eventId = event.id;
  const dispatch = useDispatch();
  const store = useStore();
  const [usesSystemKeyboard, setUsesSystemKeyboard] = useState(false);

  function saveValue(cell, ms) {
    const outlierKind = selectOutlierKind(store.getState(), eventId, cell, ms);
    return dispatch(saveLapTime({ eventId, ...cell, ms, outlierKind }));
  }

  const entry = useCellEntry({
    ...entryOptions,
    eventId,
    emptyInput: EMPTY_TIME_INPUT,
    parseInput: parseTimeInput,
    saveValue,
  });
  const editText = edit => entry.updateInput(input => changeTimeInput(input, edit(input.text)));
  const handleDigitPress = useLatestCallback(digit => editText(text => text + digit));
  const handleBackspacePress = useLatestCallback(() => editText(text => text.slice(0, -1)));
  const handleKeyboardPress = useLatestCallback(() => setUsesSystemKeyboard(true));

  const typedMs = parseTimeInput(entry.input).value;
  const standing = useStanding(eventId, entry.cell.entrantId);
  const fastestLapMs = useSelector(state => selectFastestLapMs(state, eventId));
  const typedOutlierKind = useSelector(state =>
    selectOutlierKind(state, eventId, entry.cell, typedMs),
  );

  const savedLapTime = findLapTime(standing.lapTimes, entry.cell);
  const showsSavedTime = savedLapTime !== undefined && !entry.hasInput;
  return (
    <>
      <EntrantHeading
        entrant={standing}
        isTeam={event.entrantType === 'team'}
        subtitle={`Round ${entry.cell.round} · Lap ${entry.cell.lap} of ${event.laps}`}
      >
        <DirectionChip />
      </EntrantHeading>
      <EntryField
        label="Lap time"
        entry={entry}
        displayText={showsSavedTime ? formatLapTime(savedLapTime.ms) : formatTimeInput(entry.input)}
        paddingLength={showsSavedTime ? 0 : getPaddingLength(entry.input)}
        usesSystemKeyboard={usesSystemKeyboard}
        onChangeText={text => editText(() => text)}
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
            />
          )}
          <Keypad
            extraKeyLabel="Use the keyboard"
            extraKeyIcon="keyboard-outline"
            onExtraKeyPress={handleKeyboardPress}
            onDigitPress={handleDigitPress}
            onBackspacePress={handleBackspacePress}
          />
        </>
      )}
      <EntryActions entry={entry} isFilled={savedLapTime !== undefined} />
    </>
  );
}
