import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function ParticipantsScreen() {
  return (
    <Screen>
      <TabHeader title="Participants" />
    </Screen>
  );
}
