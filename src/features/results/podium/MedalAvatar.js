import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/ThemeContext';
import { MEDAL_GRADIENTS, radii } from '../../../theme/tokens';

const RING_WIDTH = 2;
const RING_GAP = 3;
const TEAM_CORNER_RATIO = 0.28;

/** An avatar in a ring of its medal's colour. The winner's is larger and has a crown. */
export function MedalAvatar({ row, isTeam }) {
  const { isDark } = useTheme();
  const isWinner = row.medal === 'gold';
  const size = isWinner ? 66 : 50;
  const [, borderColor] = MEDAL_GRADIENTS[row.medal];
  const borderRadius = isTeam ? size * TEAM_CORNER_RATIO + RING_WIDTH + RING_GAP : radii.pill;
  return (
    <View style={styles.container}>
      {isWinner && <Icon name="crown" size={26} color={isDark ? 'accent' : borderColor} />}
      <View style={[styles.ring, isWinner && styles.winnerRing, { borderColor, borderRadius }]}>
        <Avatar name={row.name} color={row.color} tag={row.tag} isTeam={isTeam} size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH },
  winnerRing: { boxShadow: '0 0 24px rgba(255, 204, 0, 0.35)' },
});
