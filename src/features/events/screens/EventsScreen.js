import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function EventsScreen() {
  return (
    <Screen>
      <TabHeader title="Events" />
    </Screen>
  );
}
