import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function RolesAndFieldsScreen() {
  return (
    <Screen>
      <TabHeader title="RolesAndFields" />
    </Screen>
  );
}
