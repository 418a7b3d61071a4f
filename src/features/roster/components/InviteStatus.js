import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';

/** Shows Confirmed or Invited, and otherwise an Invite button if `onInvitePress` is given. */
export function InviteStatus({ status, displayName, onInvitePress }) {
  if (status === 'none') {
    return (
      onInvitePress && (
        <Button
          label="Invite"
          accessibilityLabel={`Invite ${displayName}`}
          variant="text"
          isCompact
          onPress={onInvitePress}
          style={styles.button}
        />
      )
    );
  }
  const isConfirmed = status === 'confirmed';
  return (
    <Row gap={spacing.xs}>
      {isConfirmed && <Icon name="check" size={14} color="success" />}
      <AppText variant="caption" weight="medium" color={isConfirmed ? 'success' : 'textMuted'}>
        {isConfirmed ? 'Confirmed' : 'Invited'}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
