import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function ResultsScreen() {
  return (
    <Screen>
      <TabHeader title="Results" />
    </Screen>
  );
}
