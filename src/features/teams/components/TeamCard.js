import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Fill } from '../../../components/Fill';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { IconText } from '../../../components/IconText';
import { Row } from '../../../components/Row';
import { formatCount } from '../../../domain/text';
import { spacing } from '../../../theme/tokens';

/** A team in the list or, without `onPress`, in the editor's preview. */
export function TeamCard({ team, captainName, onPress }) {
  const sizeText = formatCount(team.members.length, 'member');
  const captainText = captainName ? `, captain ${captainName}` : '';
  return (
    <Card
      isPadded
      onPress={onPress}
      accessibilityLabel={`${team.name}, ${sizeText}${captainText}`}
      contentStyle={styles.content}
    >
      <View style={styles.tint}>
        <Gradient from={team.color} fromOpacity={0.18} toOpacity={0} />
      </View>
      <Avatar isTeam name={team.name} tag={team.tag} color={team.color} size={56} />
      <Fill style={styles.texts}>
        <AppText variant="title" numberOfLines={3} style={styles.name}>
          {team.name}
        </AppText>
        <Row isWrapping gap={0}>
          <View style={styles.size}>
            <IconText icon="account-multiple" text={sizeText} color="textMuted" />
          </View>
          {captainName ? (
            <IconText icon="star-circle-outline" text={captainName} color="textMuted" />
          ) : null}
        </Row>
      </Fill>
      {onPress && <Icon name="chevron-right" color="textMuted" style={styles.chevron} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tint: { position: 'absolute', top: 0, bottom: 0, left: 0, width: '60%' },
  texts: { gap: 2 },
  name: { fontSize: 18 },
  size: { marginRight: spacing.md },
  chevron: { marginLeft: -spacing.sm },
});
