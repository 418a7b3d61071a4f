import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Fill } from '../../../components/Fill';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/tokens';
import { ParticipantAvatar } from '../../participants/components/ParticipantAvatar';
import { InviteStatus } from './InviteStatus';
import { MemberChips } from './MemberChips';

/** `onPress` and the optional `onInvitePress` receive the participant's id. */
export const RosterRow = memo(function RosterRow({
  member,
  participant,
  team,
  isTeamEvent,
  onPress,
  onInvitePress,
}) {
  const { id, displayName, gamerTag } = participant;
  return (
    <Row gap={0}>
      <Touchable onPress={() => onPress(id)} style={styles.summary}>
        <ParticipantAvatar participant={participant} team={team} />
        <Fill style={styles.text}>
          <AppText variant="subtitle" numberOfLines={2}>
            {displayName}
            {gamerTag !== '' && (
              <AppText variant="caption" color="textMuted">
                {`  ${gamerTag}`}
              </AppText>
            )}
          </AppText>
          <MemberChips member={member} team={team} isTeamEvent={isTeamEvent} />
        </Fill>
      </Touchable>
      <InviteStatus
        status={member.inviteStatus}
        displayName={displayName}
        onInvitePress={onInvitePress && (() => onInvitePress(id))}
      />
      <IconButton
        variant="plain"
        icon="dots-vertical"
        label={`Options for ${displayName}`}
        onPress={() => onPress(id)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: 10,
  },
  text: { gap: spacing.xs },
});
