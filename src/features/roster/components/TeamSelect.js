import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { selectTeam } from '../../teams/teamsSlice';
import { TeamPickerSheet } from './TeamPickerSheet';

/** One chip that names the chosen team and opens the picker. */
export function TeamSelect({ eventId, teamId, onChange }) {
  const team = useSelector(state => selectTeam(state, teamId));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = team?.name ?? 'No team';
  return (
    <View style={styles.frame}>
      <ChoiceChip
        role="button"
        label={label}
        accessibilityLabel={`Team: ${label}`}
        dotColor={team?.color}
        trailingIcon="chevron-down"
        isSelected={team !== undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TeamPickerSheet
          eventId={eventId}
          teamId={teamId}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A long team name is truncated so that the chips beside it stay in view.
  frame: { maxWidth: 180 },
});
