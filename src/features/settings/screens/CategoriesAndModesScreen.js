import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function CategoriesAndModesScreen() {
  return (
    <Screen>
      <TabHeader title="CategoriesAndModes" />
    </Screen>
  );
}
