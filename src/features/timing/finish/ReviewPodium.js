import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { PositionBadge } from '../../../components/PositionBadge';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { formatPointsScheme } from '../../../domain/pointsScheme';
import { formatCount } from '../../../domain/text';
import { EntrantName } from '../components/EntrantName';

/** The medals and points that Finish would award, above the event's points scheme. */
export function ReviewPodium({ podium, pointsScheme, onEditPointsPress }) {
  const schemeText = formatPointsScheme(pointsScheme);
  return (
    <ListGroup isInset>
      {podium.map(standing => (
        <Row key={standing.id} gap={10} style={styles.row}>
          <PositionBadge position={standing.position} medal={standing.medal} />
          <EntrantName entrant={standing} style={styles.leadingText} />
          <AppText weight="bold" color="accentText" isTabular>
            {formatCount(standing.points, 'pt')}
          </AppText>
        </Row>
      ))}
      <Touchable aria-label={`Edit points: ${schemeText}`} onPress={() => onEditPointsPress()}>
        <Row gap={10} style={styles.row}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.leadingText}>
            {schemeText}
          </AppText>
          <AppText weight="semiBold">Edit points</AppText>
        </Row>
      </Touchable>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingHorizontal: 14 },
  leadingText: { flex: 1 },
});
