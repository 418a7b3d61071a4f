import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function TeamsScreen() {
  return (
    <Screen>
      <TabHeader title="Teams" />
    </Screen>
  );
}
