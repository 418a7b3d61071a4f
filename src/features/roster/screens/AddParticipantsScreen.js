import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function AddParticipantsScreen() {
  return (
    <Screen>
      <TabHeader title="AddParticipants" />
    </Screen>
  );
}
