import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fill } from '../../../components/Fill';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';

export function MembersHeader({ hasMembers, onAddPress }) {
  return (
    <>
      <Row>
        <Fill>
          <AppText role="heading" variant="subtitle" weight="bold">
            Members
          </AppText>
          {hasMembers && (
            <AppText variant="caption" color="textMuted">
              Tap a name to set the role.
            </AppText>
          )}
        </Fill>
        <Button
          isCompact
          variant="secondary"
          icon="account-plus-outline"
          label="Add members"
          onPress={onAddPress}
        />
      </Row>
      {!hasMembers && (
        <Card>
          <ListRow
            icon="account-group"
            tone="neutral"
            title="No members yet"
            subtitle="Members join an event’s roster when you link this team to it."
          />
        </Card>
      )}
    </>
  );
}
