import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { useExclusiveHandler } from '../../../components/useExclusiveHandler';
import { GUTTER, spacing } from '../../../theme/tokens';
import { formatEntrantNames } from './positionLabels';
import { keepTieOrder } from './positionThunks';

/** Names the first of `ties`. Its action settles all of them in the order shown. */
export function TieBanner({ eventId, ties }) {
  const dispatch = useDispatch();
  const names = formatEntrantNames(ties[0]);
  const handleKeepPress = useExclusiveHandler(() =>
    dispatch(keepTieOrder({ eventId, entrantIds: ties.flat().map(standing => standing.id) })),
  );
  return (
    <Banner
      icon="equal-box"
      message={ties.length === 1 ? `${names} are tied` : `${ties.length} ties, first ${names}`}
      actionLabel="Keep this order"
      onActionPress={handleKeepPress}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: spacing.sm },
});
