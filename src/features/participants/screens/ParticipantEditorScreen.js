import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function ParticipantEditorScreen() {
  return (
    <Screen>
      <TabHeader title="ParticipantEditor" />
    </Screen>
  );
}
