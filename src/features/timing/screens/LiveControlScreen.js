import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function LiveControlScreen() {
  return (
    <Screen>
      <TabHeader title="LiveControl" />
    </Screen>
  );
}
