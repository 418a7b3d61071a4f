import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function EventDetailScreen() {
  return (
    <Screen>
      <TabHeader title="EventDetail" />
    </Screen>
  );
}
