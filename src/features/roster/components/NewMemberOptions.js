import xor from 'lodash/xor';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectTeamCount } from '../../teams/teamsSlice';
import { RoleChoices } from './RoleChoices';
import { TeamSelect } from './TeamSelect';

/** The roles and team given to each participant added next. `options` is `{ roleIds, teamId }`. */
export const NewMemberOptions = memo(function NewMemberOptions({ eventId, options, onChange }) {
  const hasTeams = useSelector(state => selectTeamCount(state) > 0);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {hasTeams && (
        <TeamSelect
          eventId={eventId}
          teamId={options.teamId}
          onChange={teamId => onChange({ ...options, teamId })}
        />
      )}
      <RoleChoices
        roleIds={options.roleIds}
        onToggle={roleId => onChange({ ...options, roleIds: xor(options.roleIds, [roleId]) })}
      />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER },
});
