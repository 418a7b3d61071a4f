import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { EventDetailScreen } from '../features/events/screens/EventDetailScreen';
import { EventEditorScreen } from '../features/events/screens/EventEditorScreen';
import { ScreenshotScreen } from '../features/export/screens/ScreenshotScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { ParticipantEditorScreen } from '../features/participants/screens/ParticipantEditorScreen';
import { ParticipantsScreen } from '../features/participants/screens/ParticipantsScreen';
import { ResultsScreen } from '../features/results/screens/ResultsScreen';
import { AddParticipantsScreen } from '../features/roster/screens/AddParticipantsScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { CategoriesAndModesScreen } from '../features/settings/screens/CategoriesAndModesScreen';
import { RolesAndFieldsScreen } from '../features/settings/screens/RolesAndFieldsScreen';
import { OverlayHost } from '../features/shell/components/OverlayHost';
import { TeamEditorScreen } from '../features/teams/screens/TeamEditorScreen';
import { LiveControlScreen } from '../features/timing/screens/LiveControlScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeContext';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which a sliding stopwatch tap would trigger.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator({ initialState }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="AddParticipants" component={AddParticipantsScreen} />
          <Stack.Screen name="LiveControl" component={LiveControlScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Screenshot" component={ScreenshotScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
          <Stack.Screen name="Participants" component={ParticipantsScreen} />
          <Stack.Screen name="ParticipantEditor" component={ParticipantEditorScreen} />
          <Stack.Screen name="CategoriesAndModes" component={CategoriesAndModesScreen} />
          <Stack.Screen name="RolesAndFields" component={RolesAndFieldsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
