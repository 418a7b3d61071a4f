import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function ImportScreen() {
  return (
    <Screen>
      <TabHeader title="Import" />
    </Screen>
  );
}
