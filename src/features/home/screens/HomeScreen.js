import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function HomeScreen() {
  return (
    <Screen>
      <TabHeader title="Home" />
    </Screen>
  );
}
