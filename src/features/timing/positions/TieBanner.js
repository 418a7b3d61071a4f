import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { useExclusiveHandler } from '../../../components/useExclusiveHandler';
import { GUTTER, spacing } from '../../../theme/tokens';
import { formatEntrantGroup } from './positionLabels';
import { keepTieOrder } from './positionThunks';

/** Announces `ties`. Its action settles all of them in the order shown. */
export function TieBanner({ eventId, ties }) {
  const dispatch = useDispatch();
  const [firstTie] = ties;
  const message =
    ties.length === 1
      ? `${formatEntrantGroup(firstTie)} are tied`
      : `${ties.length} ties, the first for P${firstTie[0].position}`;
  const handleKeepPress = useExclusiveHandler(() =>
    dispatch(keepTieOrder({ eventId, entrantIds: ties.flat().map(standing => standing.id) })),
  );
  return (
    <Banner
      icon="equal-box"
      message={message}
      actionLabel="Keep this order"
      onActionPress={handleKeepPress}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
