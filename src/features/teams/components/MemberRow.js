import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../../components/Avatar';
import { CardSegment } from '../../../components/CardSegment';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { CAPTAIN_ROLE_ID } from '../../../domain/catalog';
import { spacing } from '../../../theme/tokens';
import { selectRolesById } from '../../catalog/catalogSlice';

export const MemberRow = memo(function MemberRow({
  participant,
  roleId,
  color,
  isFirst,
  isLast,
  onRolePress,
  onRemovePress,
}) {
  const roleName = useSelector(state => selectRolesById(state)[roleId].name);
  const { id, displayName, gamerTag } = participant;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        aria-label={`${displayName}, ${roleName}. Change role`}
        leading={<Avatar name={displayName} color={color} />}
        title={displayName}
        subtitle={gamerTag}
        trailing={
          <Row gap={0} style={styles.role}>
            <Chip label={roleName} tone={roleId === CAPTAIN_ROLE_ID ? 'accent' : 'neutral'} />
            <Icon name="chevron-down" size={18} color="textMuted" />
          </Row>
        }
        control={
          <IconButton
            variant="plain"
            icon="close"
            label={`Remove ${displayName}`}
            onPress={() => onRemovePress(id)}
            style={styles.removeButton}
          />
        }
        onPress={() => onRolePress(id)}
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  role: { maxWidth: '45%', marginLeft: -spacing.sm, marginRight: -spacing.md },
  removeButton: { marginRight: -spacing.sm },
});
