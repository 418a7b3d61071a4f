import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormField } from '../../../components/form/FormField';
import { Row } from '../../../components/Row';
import { MAX_TEAM_TAG_LENGTH } from '../../../domain/limits';
import { suggestTeamTag } from '../../../domain/team';
import { ColorField } from './ColorField';

export const TeamFields = memo(function TeamFields({ control, setValue }) {
  const [name, tag] = useWatch({ control, name: ['name', 'tag'] });

  function handleNameChange(nextName) {
    // The tag follows the name for as long as it equals the suggestion.
    if (tag === suggestTeamTag(name)) {
      setValue('tag', suggestTeamTag(nextName), { shouldDirty: true });
    }
  }

  return (
    <>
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
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  name: { flex: 1 },
  tag: { width: 116 },
});
