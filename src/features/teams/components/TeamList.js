import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingAddButton';
import { VirtualList } from '../../../components/VirtualList';
import { findCaptainId } from '../../../domain/team';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectParticipant } from '../../participants/participantsSlice';
import { TeamCard } from './TeamCard';

const TeamListItem = memo(function TeamListItem({ team, onPress }) {
  const captainId = findCaptainId(team.members);
  const captainName = useSelector(state => selectParticipant(state, captainId)?.displayName);
  return (
    <View style={styles.item}>
      <TeamCard team={team} captainName={captainName} onPress={() => onPress(team.id)} />
    </View>
  );
});

export function TeamList({ teams, scrollResetKey, onTeamPress }) {
  return (
    <VirtualList
      scrollResetKey={scrollResetKey}
      data={teams}
      keyExtractor={team => team.id}
      renderItem={({ item }) => <TeamListItem team={item} onPress={onTeamPress} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
