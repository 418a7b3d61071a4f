import { DeferredContent } from '../../../components/DeferredContent';
import { Screen } from '../../../components/layout/Screen';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { TabHeader } from '../../../components/layout/TabHeader';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { DataSection } from '../../backup/components/DataSection';
import { APP_VERSION } from '../appVersion';
import { DisplaySection } from '../components/DisplaySection';
import { EventSettingsSection } from '../components/EventSettingsSection';

export function SettingsScreen({ navigation }) {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <DeferredContent>
        <ScreenScrollView>
          <EventSettingsSection />
          <DisplaySection />
          <DataSection />
          <ListGroup label="App">
            <ListRow
              leading={<Logo size={40} />}
              title="About Lapcrown"
              subtitle={`Version ${APP_VERSION}, privacy and licences`}
              hasChevron
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
        </ScreenScrollView>
      </DeferredContent>
    </Screen>
  );
}
