import isEqual from 'lodash/isEqual';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { usesLaps } from '../../../domain/event';
import { spacing } from '../../../theme/tokens';
import { selectLeaderRows } from '../homeSelectors';

export function LiveLeaders({ event }) {
  const rows = useSelector(state => selectLeaderRows(state, event), isEqual);
  return (
    <View style={styles.list}>
      {rows.length === 0 && (
        <AppText color="textMuted">
          The top three show here once you record a {usesLaps(event) ? 'time' : 'score'}.
        </AppText>
      )}
      {rows.map(({ id, position, name, tag, color, gap }) => (
        <Row key={id} accessible gap={10}>
          <AppText weight="bold" color="accentText" isTabular>
            {position}
          </AppText>
          <Avatar
            name={name}
            tag={tag}
            color={color}
            isTeam={event.entrantType === 'team'}
            size={30}
          />
          <AppText weight="semiBold" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText color="textMuted" isTabular>
            {gap}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  name: { flex: 1 },
});
