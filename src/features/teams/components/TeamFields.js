import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '../../../components/form/FormField';
import { Row } from '../../../components/Row';
import { MAX_TEAM_TAG_LENGTH } from '../../../domain/limits';
import { suggestTeamTag } from '../../../domain/team';
import { ColorField } from './ColorField';
import { TeamCard } from './TeamCard';

/** The live preview and the name, tag and colour fields of a team's `form`. */
export function TeamFields({ form, captainName }) {
  const { control, setValue } = form;
  const { name, tag, color, members } = useWatch({ control });

  function handleNameChange(nextName) {
    // The tag follows the name for as long as it equals the suggestion.
    if (tag === suggestTeamTag(name)) {
      setValue('tag', suggestTeamTag(nextName));
    }
  }

  return (
    <>
      <TeamCard
        team={{ name: name.trim() || 'Team name', tag: tag.trim(), color, members }}
        captainName={captainName}
      />
      <Row style={styles.row}>
        <FormField
          control={control}
          name="name"
          label="Name"
          placeholder="Name your team"
          autoCapitalize="words"
          autoCorrect={false}
          onChange={handleNameChange}
          style={styles.name}
        />
        <FormField
          control={control}
          name="tag"
          label="Tag"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_TEAM_TAG_LENGTH}
          style={styles.tag}
        />
      </Row>
      <FormField as={ColorField} control={control} name="color" label="Colour" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flex: 1 },
  tag: { width: 116 },
});
