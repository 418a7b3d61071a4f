import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FLOATING_BUTTON_CLEARANCE } from '../../../components/FloatingAddButton';
import { VirtualList } from '../../../components/VirtualList';
import { findCaptainId } from '../../../domain/team';
import { GUTTER, spacing } from '../../../theme/tokens';
import { selectParticipant } from '../../participants/participantsSlice';
import { TeamCard } from './TeamCard';

const TeamListItem = memo(function TeamListItem({ team }) {
  const navigation = useNavigation();
  const captainId = findCaptainId(team.members);
  const captainName = useSelector(state => selectParticipant(state, captainId)?.displayName);
  return (
    <View style={styles.item}>
      <TeamCard
        team={team}
        captainName={captainName}
        onPress={() => navigation.navigate('TeamEditor', { teamId: team.id })}
      />
    </View>
  );
});

const getTeamKey = team => team.id;
const renderTeam = ({ item: team }) => <TeamListItem team={team} />;

export function TeamList({ teams, scrollResetKey }) {
  return (
    <VirtualList
      scrollResetKey={scrollResetKey}
      data={teams}
      keyExtractor={getTeamKey}
      renderItem={renderTeam}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingHorizontal: GUTTER, paddingBottom: spacing.md },
});
