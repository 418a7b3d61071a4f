import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';

export function ScreenshotScreen() {
  return (
    <Screen>
      <TabHeader title="Screenshot" />
    </Screen>
  );
}
