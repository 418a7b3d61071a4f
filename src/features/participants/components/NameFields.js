import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { FormField } from '../../../components/form/FormField';
import { findNamesakes } from '../../../domain/participant';
import { selectParticipants } from '../participantsSlice';

const NAMESAKE_HINT = 'Someone else has this name. A gamer tag tells them apart.';

export function NameFields({ control, participantId }) {
  const displayName = useWatch({ control, name: 'displayName' });
  const hasNamesake = findNamesakes(useSelector(selectParticipants), displayName).some(
    ({ id }) => id !== participantId,
  );
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="Shown on rosters and results"
        hint={hasNamesake && NAMESAKE_HINT}
        autoFocus={!participantId}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="gamerTag"
        label="Gamer tag (optional)"
        placeholder="Their name in the game"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
