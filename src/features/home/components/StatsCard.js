import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { formatInteger } from '../../../domain/text';
import { createStylesHook } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';
import { selectParticipantCount } from '../../participants/participantsSlice';
import { selectTeamCount } from '../../teams/teamsSlice';
import { selectUpcomingCount } from '../homeSelectors';

function StatButton({ count, singularLabel, onPress }) {
  const styles = useStyles();
  const label = count === 1 ? singularLabel : `${singularLabel}s`;
  return (
    <Touchable
      aria-label={`${formatInteger(count)} ${label}`}
      onPress={onPress}
      style={styles.stat}
    >
      <AppText variant="headline" color="accentText" isTabular>
        {formatInteger(count)}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

export function StatsCard({ now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const upcomingCount = useSelector(state => selectUpcomingCount(state, now));
  const participantCount = useSelector(selectParticipantCount);
  const teamCount = useSelector(selectTeamCount);
  return (
    <Card contentStyle={styles.stats}>
      <StatButton
        count={upcomingCount}
        singularLabel="Upcoming event"
        onPress={() => navigation.navigate('Events', { segment: 'upcoming' })}
      />
      <View style={styles.divider} />
      <StatButton
        count={participantCount}
        singularLabel="Participant"
        onPress={() => navigation.navigate('Participants')}
      />
      <View style={styles.divider} />
      <StatButton
        count={teamCount}
        singularLabel="Team"
        onPress={() => navigation.navigate('Teams')}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stats: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 14 },
  divider: { width: 1, marginVertical: 14, backgroundColor: colors.border },
}));
