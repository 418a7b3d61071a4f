import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function EventEditorScreen() {
  return (
    <Screen>
      <TabHeader title="EventEditor" />
    </Screen>
  );
}
