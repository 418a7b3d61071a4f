import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { EventsScreen } from '../features/events/screens/EventsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TeamsScreen } from '../features/teams/screens/TeamsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Teams" component={TeamsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
