import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function AboutScreen() {
  return (
    <Screen>
      <TabHeader title="About" />
    </Screen>
  );
}
