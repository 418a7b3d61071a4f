import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function TeamEditorScreen() {
  return (
    <Screen>
      <TabHeader title="TeamEditor" />
    </Screen>
  );
}
