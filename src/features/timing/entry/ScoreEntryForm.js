import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { findScore, parseScoreInput } from '../../../domain/scores';
import { formatScore } from '../../../domain/standingLabels';
import { EntrantHeading } from '../components/EntrantHeading';
import { saveScore } from '../scoreThunks';
import { EntryActions } from './EntryActions';
import { EntryField } from './EntryField';
import { Keypad } from './Keypad';
import { useCellEntry } from './useCellEntry';

const EMPTY_SCORE_INPUT = { text: '' };

function toggleSign(text) {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

export function ScoreEntryForm({ event, ...entryOptions }) {
  const eventId = event.id;
  const dispatch = useDispatch();
  const inputRef = useRef(null);
  const saveValue = (cell, score) => dispatch(saveScore({ eventId, ...cell, score }));

  const entry = useCellEntry({
    ...entryOptions,
    eventId,
    inputRef,
    emptyInput: EMPTY_SCORE_INPUT,
    changeInput: (input, text) => ({ text }),
    parseInput: parseScoreInput,
    saveValue,
  });
  const { standing, isFilled } = entry;
  const handleSignPress = useLatestCallback(() => entry.editText(toggleSign));

  const savedScore = findScore(standing.scores, entry.cell.round);
  return (
    <>
      <EntrantHeading
        entrant={standing}
        isTeam={event.entrantType === 'team'}
        subtitle={`Round ${entry.cell.round} of ${event.rounds}`}
      >
        {isFilled && (
          <ChoiceChip
            role="button"
            label="Clear"
            icon="eraser"
            onPress={() => saveValue(entry.cell, null)}
          />
        )}
      </EntrantHeading>
      <EntryField
        label="Score"
        entry={entry}
        inputRef={inputRef}
        displayText={formatScore(entry.hasInput ? entry.input.text : (savedScore ?? 0))}
        paddingLength={entry.hasInput || isFilled ? 0 : 1}
      >
        <AppText variant="caption" color="textMuted">
          {standing.totalScore === null
            ? 'Kills, maps won or points: the highest total wins'
            : `Total so far ${formatScore(standing.totalScore)}`}
        </AppText>
      </EntryField>
      <Keypad
        extraKeyLabel="Change sign"
        extraKeyIcon="plus-minus-variant"
        onExtraKeyPress={handleSignPress}
        onEdit={entry.editText}
        onFocus={entry.focusInput}
      />
      <EntryActions entry={entry} />
    </>
  );
}
