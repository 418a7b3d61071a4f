import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { findScore, parseScoreInput } from '../../../domain/scores';
import { formatScore } from '../../../domain/standingLabels';
import { EntrantHeading } from '../components/EntrantHeading';
import { saveScore } from '../scoreThunks';
import { useStanding } from '../useStanding';
import { EntryActions } from './EntryActions';
import { EntryField } from './EntryField';
import { Keypad } from './Keypad';
import { useCellEntry } from './useCellEntry';

const EMPTY_SCORE_INPUT = { text: '' };

export function ScoreEntryForm({ event, ...entryOptions }) {
  const eventId = event.id;
  const dispatch = useDispatch();
  const saveValue = (cell, score) => dispatch(saveScore({ eventId, ...cell, score }));

  const entry = useCellEntry({
    ...entryOptions,
    eventId,
    emptyInput: EMPTY_SCORE_INPUT,
    parseInput: parseScoreInput,
    saveValue,
  });
  const editText = edit => entry.updateInput(input => ({ text: edit(input.text) }));
  const handleDigitPress = useLatestCallback(digit => editText(text => text + digit));
  const handleBackspacePress = useLatestCallback(() => editText(text => text.slice(0, -1)));
  const handleSignPress = useLatestCallback(() =>
    editText(text => (text.startsWith('-') ? text.slice(1) : `-${text}`)),
  );

  const standing = useStanding(eventId, entry.cell.entrantId);
  const savedScore = findScore(standing.scores, entry.cell.round);
  const isFilled = savedScore !== null;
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
        displayText={formatScore(entry.hasInput ? entry.input.text : (savedScore ?? 0))}
        paddingLength={entry.hasInput || isFilled ? 0 : 1}
        onChangeText={text => editText(() => text)}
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
        onDigitPress={handleDigitPress}
        onBackspacePress={handleBackspacePress}
      />
      <EntryActions entry={entry} isFilled={isFilled} />
    </>
  );
}
